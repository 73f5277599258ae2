html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
  color-scheme: light dark;
  background: light-dark(#e8e7e1, #000);
}

/* A phone-wide column, however wide the window. */
#root {
  display: flex;
  height: 100%;
  max-width: 440px;
  margin: auto;
}

/* A covered screen keeps its layout, as on a phone. Otherwise its list measures every row as empty and mounts them all. */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* The dialogs that stand in for the phone's own views. */
dialog {
  box-sizing: border-box;
  width: min(400px, 92vw);
  padding: 20px;
  border: 0;
  border-radius: 20px;
  font:
    15px/22px system-ui,
    sans-serif;
}
dialog::backdrop {
  background: rgb(0 0 0 / 70%);
}
dialog h2 {
  margin: 0;
  font-size: 18px;
}
dialog form,
dialog .choices {
  display: grid;
  gap: 8px;
}
dialog p {
  margin: 0 0 8px;
}
dialog button {
  min-height: 48px;
  padding: 0 12px;
  border: 1px solid light-dark(#ccc, #555);
  border-radius: 12px;
  background: none;
  font: inherit;
  cursor: pointer;
}
dialog .choices + button {
  border: 0;
  background: #4361ee;
  color: #fff;
}
dialog .samples {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 8px;
}
dialog .samples button {
  padding: 4px;
  font-size: 12px;
  line-height: 16px;
}
dialog .samples img {
  display: block;
  width: 100%;
  aspect-ratio: 5 / 4;
  object-fit: cover;
  object-position: top;
  margin-bottom: 4px;
  border-radius: 8px;
}
