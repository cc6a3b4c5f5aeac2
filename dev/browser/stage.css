:root {
  color-scheme: light dark;
}
html,
body,
#root {
  display: flex;
  flex: 1;
  min-width: 0;
  height: 100%;
  margin: 0;
  overflow: hidden;
}
.stage {
  display: flex;
  flex: 1;
  min-width: 0;
}
.phone {
  display: flex;
  flex: 1;
  min-width: 0;
  overflow: clip;
}
.panel,
.other-tab {
  font:
    14px/1.4 system-ui,
    sans-serif;
}
.other-tab {
  margin: auto;
  padding: 24px;
}

.stage.wide {
  align-items: center;
  justify-content: center;
  gap: 40px;
  background: light-dark(#dfe4ee, #05070a);
}
.wide .phone {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 24px);
  border-radius: 24px;
  box-shadow: 0 8px 32px #0004;
}

.panel {
  display: flex;
  flex-direction: column;
  gap: 8px;
  width: 300px;
  max-height: 100vh;
  overflow: auto;
}
.panel h2,
.panel h3 {
  margin: 8px 0 0;
}
.panel label,
.panel div {
  display: flex;
  align-items: center;
  gap: 6px;
}
.panel button,
.panel select,
.panel input {
  padding: 5px 6px;
  font: inherit;
}
.panel pre {
  height: 96px;
  margin: 0;
  overflow: auto;
  font-size: 12px;
}
