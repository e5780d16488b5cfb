:root {
  --inset-top: 47px;
  --inset-bottom: 34px;
  color-scheme: light dark;
  -webkit-font-smoothing: antialiased;
}

/* A short phone has a home button and no notch. */
@media (max-height: 700px) {
  :root {
    --inset-top: 20px;
    --inset-bottom: 0px;
  }
}

/* react-native-safe-area-context measures the frame on the root element. */
html,
body {
  height: 100%;
  margin: 0;
}

/* It reads the insets from a hidden element padded by env(), which is 0 on a desktop. */
body > [style*='safe-area-inset-top'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

/* A phone's scroll indicators take no width. */
* {
  scrollbar-width: none;
}

.phone-screen {
  position: fixed;
  inset: 0;
  display: flex;
  flex-direction: column;
  overflow: hidden;
}

/* The status bar and the home indicator: black on a light screen, white on a dark one. */
.phone-screen::after {
  content: '';
  position: absolute;
  inset: 0;
  z-index: 1;
  backdrop-filter: grayscale(1) invert(1) contrast(100);
  mask:
    url('./statusBar.svg') center calc(var(--inset-top) * 0.6 - 9px) / 84% auto
      no-repeat,
    linear-gradient(#000 0 0) center bottom 8px / 134px
      min(4px, var(--inset-bottom)) no-repeat;
  pointer-events: none;
}

.webcam {
  position: absolute;
  inset: 0;
  overflow: hidden;
}

.webcam video {
  width: 100%;
  height: 100%;
  object-fit: cover;
}
