/* Otherwise a swipe can trigger the browser's back navigation or reload. */
html {
  overscroll-behavior: none;
}

.simulator {
  display: flex;
  flex: 1;
  gap: 24px;
  align-items: flex-start;
  justify-content: safe center;
  padding: 16px;
  overflow: auto;
  background: #6b7280;
}

.phone {
  position: relative;
  display: flex;
  flex: none;
  width: 360px;
  height: 800px;
  max-height: 100%;
  overflow: hidden;
  border-radius: 16px;
  /* On Android, a swipe or a long press selects no text. */
  user-select: none;
}

.phone.landscape {
  width: 800px;
  height: 360px;
}

.phone.full-window {
  width: 100%;
  height: 100%;
  border-radius: 0;
}

/* react-native-web appends each modal to `body`, where it would cover the panel too. */
@supports (anchor-name: --phone) {
  .phone {
    anchor-name: --phone;
  }

  body > div:has([aria-modal]) {
    position: fixed;
    position-anchor: --phone;
    inset: anchor(top) anchor(right) anchor(bottom) anchor(left);
    /* Makes this the containing block of the modal's fixed elements. */
    contain: paint;
  }
}

/* Android draws no focus ring around a text field. */
.phone input {
  outline: none;
}

.other-app {
  position: absolute;
  inset: 0;
  display: grid;
  place-content: center;
  font-family: sans-serif;
  color: white;
  text-align: center;
  background: #1f2937;
}

.panel {
  box-sizing: border-box;
  flex: none;
  width: 320px;
  max-height: 100%;
  padding: 4px 12px;
  overflow: auto;
  font: 14px sans-serif;
  background: white;
  border-radius: 8px;
}

.panel summary {
  padding: 8px 0;
  font-weight: bold;
  cursor: pointer;
}

.panel > summary {
  position: sticky;
  top: -4px;
  color: #4b5563;
  background: white;
}

.panel label {
  display: flex;
  gap: 8px;
  align-items: center;
  justify-content: space-between;
  margin-bottom: 6px;
}

.panel input:not([type='checkbox']),
.panel select {
  box-sizing: border-box;
  width: 150px;
}

.panel button {
  margin: 0 6px 6px 0;
}

.compact {
  gap: 1px;
  align-items: stretch;
  padding: 0;
}

.compact .phone {
  flex: 1;
  width: auto;
  height: auto;
  border-radius: 0;
}

.compact .panel {
  border-radius: 0;
}

.compact .panel:not([open]) {
  width: auto;
}

@media (orientation: portrait) {
  .compact {
    flex-direction: column;
  }

  .compact .panel {
    width: auto;
    max-height: 35%;
  }
}
