@font-face {
  font-family: "Lexend-SemiBold";
  src: url("../../apps/mobile/assets/fonts/Lexend-SemiBold.ttf");
}
@font-face {
  font-family: "Lexend-Medium";
  src: url("../../apps/mobile/assets/fonts/Lexend-Medium.ttf");
}
@font-face {
  font-family: "SourceSans3-Regular";
  src: url("../../apps/mobile/assets/fonts/SourceSans3-Regular.ttf");
}
@font-face {
  font-family: "SourceSans3-SemiBold";
  src: url("../../apps/mobile/assets/fonts/SourceSans3-SemiBold.ttf");
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}
#root {
  display: flex;
  flex-direction: column;
  overflow: hidden;
  user-select: none;
}

.workbench {
  display: flex;
  flex: 1;
  align-items: safe center;
  justify-content: center;
  gap: 48px;
  overflow: auto;
  padding: 16px;
  background: #dde5e8;
  color: #164e63;
  font: 15px "SourceSans3-Regular";
}
.workbench iframe {
  flex: none;
  border: 8px solid #0a2029;
  border-radius: 44px;
  background: #f4fcfd;
}
.workbench aside {
  width: 290px;
}
.workbench h2 {
  margin: 20px 0 8px;
  font: 16px "Lexend-SemiBold";
}
.workbench label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  margin: 6px 0;
  text-transform: capitalize;
}
.workbench select {
  width: 170px;
  padding: 4px;
  font: inherit;
}

/* As on a phone, new content at the top of a scroll view moves the rest down. */
* {
  overflow-anchor: none;
}
