.component-story {
  display: flex;
  flex-direction: column;
  height: 100vh;
  background: light-dark(#f2f2f6, #000000);
}

.component-story-content {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
  padding: 16px;
  overflow-y: auto;
}
