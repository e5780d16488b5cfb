/** An expected failure whose `title` and `message` are shown to the operator unchanged. */
export class OperatorError extends Error {
  readonly title: string;

  constructor(title: string, message: string) {
    super(message);
    this.name = 'OperatorError';
    this.title = title;
  }
}
