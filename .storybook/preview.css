.component-story {
  display: flex;
  flex-direction: column;
  height: 100vh;
}

.component-story-content {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
  padding: 16px;
  overflow-y: auto;
}

.story-keyboard {
  flex: none;
  background: light-dark(#d1d3d9, #2b2b2d);
}
