body {
  margin: 0;
  background: #26242c;
  color: #e8e4ee;
  font: 14px/1.4 Inter-Regular;
  color-scheme: dark;
}
main {
  display: flex;
  gap: 36px;
  align-items: flex-start;
  justify-content: center;
  padding: 24px;
}
iframe {
  flex: none;
  width: 390px;
  height: 844px;
  border: 8px solid #000;
  border-radius: 52px;
  background: #0f0318;
}
aside {
  width: 360px;
}
h1,
h2 {
  font: 20px Sora-Bold;
}
h2 {
  margin: 22px 0 8px;
  font-size: 14px;
}
button,
select {
  margin: 0 6px 6px 0;
  padding: 7px 11px;
  border: 1px solid #555060;
  border-radius: 8px;
  background: #36333f;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
button:hover {
  border-color: #ffb444;
}
details {
  margin-bottom: 6px;
  white-space: pre-wrap;
}
p {
  margin: 0 0 8px;
  color: #b3a6c4;
}
