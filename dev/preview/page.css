html {
  background: var(--color-backgroundDeep);
  color-scheme: dark;
  -webkit-font-smoothing: antialiased;
}

/* A phone's scroll indicators take no space. */
* {
  scrollbar-width: none;
}

/* A mobile browser widens its viewport to fit anything that overflows. */
#root {
  overflow: clip;
  position: relative;
}
