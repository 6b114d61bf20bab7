html {
  height: 100%;
  overflow: clip;
  color-scheme: light dark;
  background: light-dark(#e2e8f0, #05070a);
  --surface: light-dark(#fff, #1a2029);
  --border: light-dark(#cbd5e1, #262e3a);
  --secondary-text: light-dark(#475569, #94a3b8);
}

body {
  height: 100%;
  margin: 0 auto;
  font:
    14px/20px system-ui,
    sans-serif;
}

#root {
  display: flex;
  height: 100%;
  overflow: clip;
}

#root * {
  scrollbar-width: none;
}

/* The transform makes the column the containing block of fixed elements, such as modals. */
@media (min-width: 600px) {
  body {
    width: 390px;
    outline: 1px solid var(--border);
    transform: translateZ(0);
  }
}

.date-time-picker {
  position: relative;
}

.date-time-picker input {
  position: absolute;
  inset: 0;
  box-sizing: border-box;
  width: 100%;
  height: 100%;
  opacity: 0;
  cursor: pointer;
}

.date-time-picker:has(:focus-visible) {
  border-radius: 12px;
  outline: 1px solid var(--secondary-text);
}

.system-dialog,
.system-banner,
:is(.system-dialog, .preview-panel) :is(button, select) {
  padding: 11px 14px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--surface);
  color: inherit;
  font: inherit;
}

.system-dialog {
  width: 260px;
  padding: 20px;
  text-align: center;
}

.system-dialog::backdrop {
  background: #0009;
}

.system-dialog h2 {
  margin: 0 0 8px;
  font-size: 16px;
}

.system-dialog form,
.preview-panel :is(section, label) {
  display: grid;
  gap: 8px;
}

.system-banner {
  position: fixed;
  z-index: 10000;
  top: 8px;
  left: 8px;
  width: calc(100% - 16px);
  box-shadow: 0 8px 24px #0006;
}

.system-banner,
.preview-panel button {
  display: grid;
  text-align: left;
  cursor: pointer;
}

.preview-panel {
  position: absolute;
  inset: 0 auto 0 100%;
  display: grid;
  align-content: start;
  gap: 24px;
  width: 260px;
  padding: 24px;
  overflow-y: auto;
}

.preview-panel :is(h2, p) {
  margin: 0;
  font-size: inherit;
}

.preview-panel :is(p, small) {
  color: var(--secondary-text);
}

/*
 * A phone detaches a covered screen or tab and keeps its layout. The web stack uses `display: none`, under which
 * FlashList measures every row as 0 high and mounts hundreds of them, and the web tabs stay rendered.
 */
[aria-hidden='true'][style*='display: none'],
[style*='z-index: -1'] > [aria-hidden='true'] {
  display: flex !important;
  content-visibility: hidden;
}
