:root {
  color-scheme: light dark;
  --background: #f3f6fa;
  --surface: #fff;
  --border: #dae1ec;
  --text: #16202e;
  --muted: #566378;
  --accent: #c2410c;
  --danger: #be123c;
  --warning: #854d0e;
  --warning-tint: #fef4d5;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #0d131c;
    --surface: #17202d;
    --border: #2c394c;
    --text: #edf1f7;
    --muted: #9dabbf;
    --accent: #ff8a50;
    --danger: #ff8199;
    --warning: #f5c858;
    --warning-tint: #362b0e;
  }
}
* {
  box-sizing: border-box;
}
body {
  max-width: 480px;
  margin: 0 auto;
  padding: 24px 20px 40px;
  background: var(--background);
  color: var(--text);
  font:
    16px/1.5 Inter,
    system-ui,
    'Noto Sans Myanmar',
    sans-serif;
}
body:lang(my) {
  line-height: 1.9;
}
a {
  color: var(--accent);
  font-weight: 600;
  padding: 12px 0;
}
header {
  display: flex;
  align-items: center;
  gap: 12px;
}
header strong {
  flex: 1;
  font-size: 20px;
}
header a {
  text-decoration: none;
}
h1 {
  margin: 32px 0 8px;
  font-size: 26px;
  font-weight: 600;
}
h1:lang(my) {
  font-size: 22px;
}
p {
  margin: 0;
  color: var(--muted);
}
aside {
  margin: 20px 0;
  padding: 16px 16px 4px;
  border-radius: 14px;
  background: var(--warning-tint);
  color: var(--warning);
  font-size: 15px;
}
aside p {
  color: inherit;
}
aside a {
  display: inline-block;
  margin-right: 20px;
  color: inherit;
}
label {
  display: block;
  margin: 16px 0 6px;
  font-size: 14px;
  font-weight: 600;
}
input,
button {
  width: 100%;
  min-height: 52px;
  padding: 0 14px;
  border-radius: 12px;
  font: inherit;
}
input {
  border: 1px solid var(--border);
  background: var(--surface);
  color: inherit;
}
input:focus {
  outline: 2px solid var(--accent);
  outline-offset: -1px;
}
button {
  margin: 24px 0 16px;
  border: 0;
  background: var(--danger);
  color: var(--surface);
  font-weight: 600;
  cursor: pointer;
}
button:active {
  opacity: 0.8;
}
form p {
  font-size: 14px;
}
[role='alert'] {
  margin-top: 8px;
  color: var(--danger);
}
