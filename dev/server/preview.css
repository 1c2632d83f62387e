:root {
  color-scheme: light dark;
  font:
    14px Inter-Regular,
    sans-serif;
}
html,
body,
main {
  height: 100%;
  margin: 0;
}
body {
  overflow: hidden;
  background: light-dark(#f6f7fb, #0b0f18);
  -webkit-font-smoothing: antialiased;
  text-rendering: geometricPrecision;
}
main {
  display: flex;
  flex-direction: column;
}

/* A phone draws no focus outline or permanent scroll bar, and never shrinks an icon. */
input,
textarea {
  outline: none;
}
* {
  scrollbar-width: none;
}
svg {
  flex-shrink: 0;
}

/* Gives react-native-web's switch the shape of a phone's. */
div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;
}
div:has(> input[role='switch']) > :nth-child(1) {
  height: 100%;
  border-radius: 16px !important;
}
div:has(> input[role='switch']) > :nth-child(2) {
  width: 27px !important;
  height: 27px !important;
  margin: 2px !important;
  background: #fff !important;
}
div:has(> input[role='switch']:checked) > :nth-child(2) {
  margin-left: -29px !important;
}

.date-picker {
  margin: 0 12px;
  padding: 12px;
  border: 1px solid GrayText;
  border-radius: 12px;
  background: transparent;
  font: 18px Inter-Medium;
}
.camera-view {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  padding: 72px;
  background: #1d2740;
  color: #f5f7ff;
  text-align: center;
}

.preview-page {
  display: flex;
  flex: 1;
  align-items: safe center;
  justify-content: center;
  gap: 32px;
  overflow: auto;
  padding: 16px;
  background: light-dark(#dde1ea, #1b2130);
}
.phone-frame {
  position: relative;
  flex: none;
  overflow: hidden;
  border: 10px solid #05070c;
  border-radius: 58px;
  box-shadow: 0 24px 60px #0b122040;
}
.phone-frame iframe {
  display: block;
  width: 390px;
  height: 844px;
  border: 0;
}
.phone-frame::before,
.phone-frame::after {
  content: '';
  position: absolute;
  left: 50%;
  translate: -50%;
  border-radius: 20px;
  pointer-events: none;
}
.phone-frame::before {
  top: 10px;
  width: 112px;
  height: 30px;
  background: #05070c;
}
.phone-frame::after {
  bottom: 8px;
  width: 134px;
  height: 5px;
  background: #7c8599;
}

.panel {
  display: grid;
  gap: 12px;
  width: 340px;
}
.panel h1 {
  margin: 0;
  font: 22px Inter-Bold;
}
.panel fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin: 0;
  padding: 12px;
  border: 0;
  border-radius: 16px;
  background: light-dark(#fff, #0b0f18);
}
.panel legend {
  float: left;
  width: 100%;
  padding: 0 0 2px;
  font-family: Inter-SemiBold;
}
.panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  width: 100%;
}
.panel button,
.panel select {
  padding: 7px 10px;
  border: 0;
  border-radius: 10px;
  background: light-dark(#edeff5, #232a3b);
  font: inherit;
  cursor: pointer;
}
.panel button:active {
  opacity: 0.6;
}
.panel .notification {
  display: grid;
  width: 100%;
  text-align: left;
}

/* A multiline input grows with its text, as on a phone. */
textarea {
  field-sizing: content;
}

/* A browser would scroll an overlay's layer to reveal the focused input of a rising sheet. */
div:has(> div > [role='dialog']) {
  overflow: clip;
}
