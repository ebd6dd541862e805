@import 'pdfjs-dist/legacy/web/pdf_viewer.css';

:root {
  --bar: 52px;
  --zoom: 1;
}

body {
  margin: 0;
  background: var(--ground);
  color: var(--text);
  font:
    500 14px Roboto,
    -apple-system,
    Arial,
    sans-serif;
}

#scroller {
  position: absolute;
  inset: 0 0 var(--bar);
  overflow: auto;
}

#scroller > img {
  display: block;
  width: calc(100% * var(--zoom));
  margin: auto;
}

#controls:not([hidden]) {
  position: absolute;
  inset: auto 0 0;
  box-sizing: border-box;
  height: var(--bar);
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 16px;
  border-top: 1px solid var(--border);
  background: var(--page);
}

#position {
  min-width: 112px;
  text-align: center;
  font-variant-numeric: tabular-nums;
}

#controls button {
  width: 44px;
  height: 44px;
  border: 0;
  border-radius: 50%;
  background: none;
  color: inherit;
  font-size: 24px;
  cursor: pointer;
}

#controls button:active {
  background: var(--ground);
}
