body {
  --panel-link-height: 32px;
  margin: 0;
  background: #dae1ec;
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
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 8px;
  padding: 0 12px 12px;
}
#panel:empty {
  display: none;
}
#panel :is(h1, h2, p, ol, hr) {
  margin: 0;
}
#panel :is(h1, h2) {
  font:
    15px RobotoSlab-SemiBold,
    serif;
}
#panel :where(button, select, input[type='text']) {
  box-sizing: border-box;
  min-height: 34px;
  padding: 0 10px;
  border: 1px solid #dae1ec;
  border-radius: 8px;
  background: #f3f6fa;
  color: #16202e;
  font: inherit;
}
#panel :is(button, summary) {
  cursor: pointer;
}
#panel button:hover {
  border-color: #c2410c;
}

#panel > a {
  margin-bottom: -8px;
  color: inherit;
  line-height: var(--panel-link-height);
  text-align: center;
  text-decoration: none;
}

#panel header {
  display: grid;
  gap: 10px;
  padding: 20px;
  border-radius: 14px;
  background: #16202e;
  color: #edf1f7;
}
#panel header h1 {
  font-size: 22px;
}
#panel header p {
  color: #b4c0d2;
}
#panel header ol {
  padding-left: 18px;
  line-height: 1.7;
}
#panel header button {
  min-height: 44px;
  border: 0;
  border-radius: 12px;
  background: #ff8a50;
  color: #261003;
  font:
    15px Inter-SemiBold,
    sans-serif;
}
#panel header button + p {
  text-align: center;
}

#panel details {
  border-radius: 14px;
  background: #fff;
  color: #566378;
}
#panel summary {
  padding: 12px 16px;
}
#panel summary h2 {
  display: inline;
  margin: 0 8px 0 4px;
  color: #16202e;
}
.controls {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: 8px;
  padding: 0 16px 16px;
}
.controls :is(p, hr, select, input[type='text']) {
  width: 100%;
}
.controls hr {
  border: 0;
}
.controls p {
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}
.controls [role='status'] {
  color: #c2410c;
}
.controls label {
  display: grid;
  gap: 2px;
  width: calc(50% - 4px);
}
.controls .checkbox {
  display: flex;
  align-items: center;
  align-self: center;
  gap: 6px;
  color: #16202e;
  accent-color: #c2410c;
}

/* In a narrow window the panel is under the app, with only its link in view. */
@media (width < 860px) {
  #phone:has(+ #panel:not(:empty)) {
    height: calc(100dvh - var(--panel-link-height));
  }
}

@media (width >= 860px) {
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
    box-shadow: 0 16px 40px -12px #16202e66;
  }
  #panel {
    width: 420px;
    height: min(860px, 100vh - 24px);
    padding: 0;
    overflow-y: auto;
  }
  #panel > a {
    display: none;
  }
}
