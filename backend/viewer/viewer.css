html {
  /* Enlarging keeps the reader's place by itself. */
  overflow-anchor: none;
}

body {
  margin: 0;
}

main {
  display: grid;
  grid-template-columns: 100%;
  align-content: center;
  gap: calc(8px * var(--zoom, 1));
  box-sizing: border-box;
  width: calc(100% * var(--zoom, 1));
  min-height: 100vh;
  padding: calc(8px * var(--zoom, 1));
}

/* Paper is white in either appearance. */
main > * {
  position: relative;
  width: 100%;
  background: #fff;
  outline: 1px solid #0002;
}

canvas,
section > p {
  position: absolute;
  box-sizing: border-box;
  width: 100%;
  height: 100%;
}

section > p {
  margin: 0;
  padding: 2em;
  color: #141821;
  font-family: sans-serif;
  text-align: center;
}
