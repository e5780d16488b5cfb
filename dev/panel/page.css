:root {
  --phone-width: 410px;
  --phone-height: 864px;
  --background: light-dark(#e4e4ea, #111114);
  --surface: light-dark(#ffffff, #1c1c1e);
  --fill: light-dark(#f2f2f6, #2c2c2e);
  --separator: light-dark(#dadadf, #38383a);
  --text: light-dark(#111114, #ffffff);
  --secondary-text: light-dark(#5c5c62, #a1a1a8);
  --primary: light-dark(#0b62e0, #5aa2ff);
  --primary-container: light-dark(#e3edfc, #14273f);
  --success: light-dark(#17753a, #4ade72);
  --error: light-dark(#c8141f, #ff7a70);
  color-scheme: light dark;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    14px/20px Inter-Regular,
    sans-serif;
  -webkit-font-smoothing: antialiased;
}

h1 {
  font:
    22px/28px Inter-Bold,
    sans-serif;
}

h2 {
  font:
    16px/24px Inter-SemiBold,
    sans-serif;
}

b,
strong {
  color: var(--text);
  font-family: Inter-Medium, sans-serif;
}

p,
small {
  color: var(--secondary-text);
}

small {
  font-size: 12px;
}

.page {
  display: flex;
  flex-wrap: wrap;
  place-content: center;
  align-items: center;
  gap: 24px 48px;
  min-height: 100vh;
  padding: 12px 24px;
}

.phone-slot {
  flex: none;
  overflow: clip;
}

/* The phone stays in view while a taller panel scrolls beside it. */
@media (min-width: 900px) {
  .phone-slot {
    position: sticky;
    top: 12px;
    align-self: start;
  }
}

.phone {
  position: relative;
  width: var(--phone-width);
  height: var(--phone-height);
  padding: 10px;
  border-radius: 56px;
  background: light-dark(#111114, #38383a);
  transform-origin: top left;
}

/* Shows through the iframe until the app paints. */
.phone::before {
  content: 'Starting the app…' / '';
  position: absolute;
  inset: 50% 0 auto;
  color: #a1a1a8;
  text-align: center;
}

.phone iframe {
  position: relative;
  width: 100%;
  height: 100%;
  border: 0;
  border-radius: 46px;
}

.panel {
  display: grid;
  flex: 1 1 360px;
  gap: 12px;
  max-width: 620px;
}

.panel header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
}

.panel header img {
  width: 48px;
  border-radius: 11px;
}

.card {
  display: grid;
  gap: 14px;
  padding: 16px 20px;
  border-radius: 16px;
  background: var(--surface);
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

.steps {
  list-style: none;
  counter-reset: step;
}

.steps li {
  position: relative;
  padding-left: 36px;
  counter-increment: step;
}

.steps li::before {
  content: counter(step);
  position: absolute;
  left: 0;
  width: 24px;
  border-radius: 50%;
  background: var(--primary-container);
  color: var(--primary);
  font:
    13px/24px Inter-Bold,
    sans-serif;
  text-align: center;
}

.steps .row,
.steps .choices {
  margin-top: 8px;
}

.device-controls .row:first-child {
  justify-content: space-between;
}

.indicators {
  display: grid;
  gap: 2px;
  width: 140px;
  margin-left: auto;
  color: var(--secondary-text);
  font:
    13px/20px Inter-Medium,
    sans-serif;
}

.indicators > span {
  display: flex;
  gap: 6px;
}

.indicators [data-active='true'] {
  color: var(--text);
}

.indicators [data-haptic='success'] {
  --haptic-color: var(--success);
  --amplitude: 2px;
}

.indicators [data-haptic='problem'] {
  --haptic-color: var(--error);
  --amplitude: 6px;
}

.indicators [data-haptic] {
  animation:
    highlight 1.5s,
    shake 80ms 4;
}

@media (prefers-reduced-motion) {
  .indicators [data-haptic] {
    animation: highlight 1.5s;
  }
}

@keyframes highlight {
  0%,
  70% {
    color: var(--haptic-color);
  }
}

@keyframes shake {
  50% {
    translate: var(--amplitude);
  }
}
