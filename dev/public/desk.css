html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  overscroll-behavior: none;
  background: #12142b;
  color-scheme: dark;
}
#root,
.desk,
.phone {
  display: flex;
  flex: 1;
  min-width: 0;
  min-height: 0;
}
.phone {
  overflow: clip;
}
.phone * {
  scrollbar-width: none;
}
.panel {
  display: none;
}

/* With a mouse and room to spare, the app stands at a phone's size beside the dev panel. */
@media (min-width: 800px) and (pointer: fine) {
  .desk {
    align-items: center;
    justify-content: center;
    gap: 40px;
    padding: 16px;
    background: #090a17;
  }
  .phone,
  .panel {
    flex: none;
    height: 100%;
    max-height: 844px;
  }
  .phone {
    width: 390px;
    border-radius: 24px;
    outline: 6px solid #2b3056;
  }
  .panel {
    display: block;
    width: 310px;
    overflow-y: auto;
    color: #b3b5ce;
    font:
      14px/20px Inter-Regular,
      system-ui,
      sans-serif;
  }
}

.panel h2,
.panel h3 {
  margin: 24px 0 8px;
  color: #f7f1e5;
  font:
    16px/22px Inter-SemiBold,
    system-ui,
    sans-serif;
}
.panel h2 {
  margin-top: 16px;
  font:
    22px/28px Fraunces-SemiBold,
    serif;
}
.panel p {
  margin: 0 0 8px;
}
.panel a,
.panel code {
  color: #f6b53c;
}
.panel ul {
  margin: 0;
  padding: 0;
  list-style: none;
}
.panel li {
  margin-bottom: 8px;
  padding: 10px 12px;
  border-radius: 12px;
  background: #1b1e3a;
  overflow-wrap: anywhere;
}
.panel li code {
  display: block;
  font-size: 24px;
  line-height: 32px;
  letter-spacing: 3px;
  user-select: all;
}
.panel label {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 4px 0;
  cursor: pointer;
}
.panel input {
  margin: 0;
  accent-color: #f6b53c;
}
