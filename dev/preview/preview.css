@font-face {
  font-family: 'Inter-Regular';
  src: url('../../assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: 'Inter-Medium';
  src: url('../../assets/fonts/Inter-Medium.ttf');
}

@font-face {
  font-family: 'Inter-SemiBold';
  src: url('../../assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: 'Inter-Bold';
  src: url('../../assets/fonts/Inter-Bold.ttf');
}

@font-face {
  font-family: 'JetBrainsMonoNL-Regular';
  src: url('../../assets/fonts/JetBrainsMonoNL-Regular.ttf');
}

@font-face {
  font-family: 'JetBrainsMonoNL-Bold';
  src: url('../../assets/fonts/JetBrainsMonoNL-Bold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  min-height: 0;
  /* Unlike `hidden`, this stops a focused off-screen field from scrolling the page. */
  overflow: clip;
  font-synthesis: none;
  -webkit-font-smoothing: antialiased;
}

/* A phone draws no focus ring around a text field. */
input,
textarea {
  outline: none;
}

/* A phone colors the caret apart from the text, which OverlayTextInput hides. */
textarea {
  caret-color: #d97706;
}

/*
 * A phone keeps the layout of a detached screen. Without one, a FlashList
 * measures its rows as empty and renders them all.
 */
#root div[style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
