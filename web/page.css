html,
body,
#root {
  height: 100%;
  margin: 0;
}

html {
  color-scheme: light dark;
  background: light-dark(#f7f6f2, #101216);
  -webkit-font-smoothing: antialiased;
}

body {
  overflow: hidden;
}

#root {
  display: flex;
}

:focus-visible {
  outline: 2px solid #2f6fe0 !important;
  outline-offset: -2px;
  /* A second ring keeps the first visible on a brand's fill. */
  box-shadow: inset 0 0 0 4px light-dark(#fff, #101216) !important;
}

/* A field shows focus on its frame. */
:is(input:not([type='checkbox']), textarea):focus-visible {
  outline: none !important;
  box-shadow: none !important;
}

/* The other tabs lie under the one showing, and would be drawn with each of its frames. */
[inert] {
  content-visibility: hidden;
}
