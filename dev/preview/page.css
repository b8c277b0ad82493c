html {
  background: var(--color-backgroundDeep);
  color-scheme: dark;
  -webkit-font-smoothing: antialiased;
}

/* A phone's scroll indicators take no space. */
* {
  scrollbar-width: none;
}
