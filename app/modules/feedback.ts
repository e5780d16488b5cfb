/** A sound or haptic output. Calls return at once. */
export interface FeedbackService {
  playSuccessFeedback(): void;
  playProblemFeedback(): void;
}
