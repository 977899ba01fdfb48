body {
  margin: 0;
  background: #8a93a3;
  color: #16202e;
  font:
    13px/1.4 Inter-Regular,
    sans-serif;
}

#phone {
  position: relative;
  height: 100dvh;
  overflow: clip;
  background: #f3f6fa;
  line-height: normal;
}
#app {
  display: flex;
  height: 100%;
}
/* Phones draw neither a focus ring inside a text field nor a permanent scroll bar. */
#app :is(input, textarea) {
  outline: none;
}
#app * {
  scrollbar-width: none;
}

#notification-tray {
  position: absolute;
  inset: 8px 8px auto;
  display: grid;
  gap: 8px;
}
#notification-tray button {
  padding: 12px 16px;
  border: 0;
  border-radius: 18px;
  background: #2b3442;
  box-shadow: 0 6px 20px #0006;
  color: #fff;
  font: inherit;
  text-align: left;
  white-space: pre-line;
  cursor: pointer;
}
#notification-tray button::first-line {
  font-family: Inter-SemiBold, sans-serif;
}

#panel {
  display: grid;
  align-content: start;
  gap: 10px;
  padding: 12px;
}
#panel:empty {
  display: none;
}
#panel section {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px 8px;
  padding: 12px 14px;
  border-radius: 14px;
  background: #fff;
}
#panel :is(h2, p, pre) {
  width: 100%;
  margin: 0;
}
#panel h2 {
  font:
    15px RobotoSlab-SemiBold,
    serif;
}
#panel :is(p, pre) {
  color: #566378;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}
#panel label {
  display: inline-flex;
  align-items: center;
  gap: 6px;
}
#panel input {
  accent-color: #c2410c;
}
#panel :is(button, select, input[type='text']) {
  padding: 5px 10px;
  border: 1px solid #dae1ec;
  border-radius: 8px;
  background: #f3f6fa;
  color: inherit;
  font: inherit;
}
#panel button {
  cursor: pointer;
}
#panel button:hover {
  border-color: #c2410c;
}

@media (min-width: 760px) {
  body {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 28px;
    height: 100vh;
  }
  #phone {
    flex: none;
    width: 390px;
    height: min(844px, 100vh - 40px);
    border: 8px solid #0d131c;
    border-radius: 28px;
  }
  #panel {
    width: 400px;
    max-height: min(860px, 100vh - 24px);
    padding: 0;
    overflow-y: auto;
  }
}
