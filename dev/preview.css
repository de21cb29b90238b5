@font-face {
  font-family: Montserrat-Regular;
  src: url('../src/assets/fonts/Montserrat-Regular.ttf');
}
@font-face {
  font-family: Montserrat-Medium;
  src: url('../src/assets/fonts/Montserrat-Medium.ttf');
}
@font-face {
  font-family: Montserrat-SemiBold;
  src: url('../src/assets/fonts/Montserrat-SemiBold.ttf');
}
@font-face {
  font-family: Montserrat-Bold;
  src: url('../src/assets/fonts/Montserrat-Bold.ttf');
}

body {
  display: flex;
  height: 100dvh;
  margin: 0;
  overflow: hidden;
  text-rendering: geometricPrecision;
}

/* A multiline input grows with its text on a phone. */
textarea {
  field-sizing: content;
}

/* Android's picker truncates its label. */
select {
  text-overflow: ellipsis;
}

#phone {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  overflow: clip;
  position: relative;
}
/* A covered screen keeps its layout and scroll position on a phone. */
#phone [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

#panel {
  display: none;
}

.scanner {
  display: grid;
  align-content: safe center;
  gap: 4px;
  inset: 14px;
  overflow: auto;
  position: absolute;
}
.scanner button {
  background: #28336a;
  border: 0;
  border-radius: 10px;
  color: #f5f6fc;
  cursor: pointer;
  font: 12px Montserrat-Medium;
  padding: 9px 6px;
}
.picker-input {
  border: 1px solid #868fab;
  border-radius: 14px;
  font: 18px Montserrat-Medium;
  padding: 14px;
}
.file-view {
  border: 0;
  height: 100%;
  object-fit: contain;
  position: absolute;
  width: 100%;
}
.signature-pad {
  cursor: crosshair;
  height: 100%;
  touch-action: none;
  width: 100%;
}

@media (min-width: 760px) {
  body {
    align-items: center;
    background: #d9dbe8;
    gap: 40px;
    justify-content: center;
  }
  #phone {
    border: 8px solid #141938;
    border-radius: 36px;
    flex: none;
    height: min(844px, 100dvh - 48px);
    width: 390px;
  }
  #panel {
    color: #141938;
    display: grid;
    font: 14px Montserrat-Medium;
    gap: 14px;
    width: 280px;
  }
  #panel label {
    display: flex;
    gap: 12px;
    justify-content: space-between;
  }
  #panel :is(button, input, select) {
    font: inherit;
  }
}
