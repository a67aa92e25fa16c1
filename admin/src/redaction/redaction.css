.redaction {
  display: flex;
  flex: 1;
  min-height: 0;
  border-block: 1px solid var(--outline);
}
.redaction-foot {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: end;
  gap: 4px 8px;
  padding: 12px 16px 12px 20px;
  font-weight: 600;
}

.page-list {
  position: relative;
  display: flex;
  flex: none;
  flex-direction: column;
  gap: 4px 12px;
  padding: 16px 20px 4px;
  overflow: auto;
  border-right: 1px solid var(--outline);
}
.page-list button {
  display: block;
  width: 104px;
  min-height: var(--target);
  padding: 0;
  overflow: hidden;
  border: 1px solid var(--field-edge);
  border-radius: 6px;
  background: none;
  cursor: pointer;
  outline-offset: 4px;
}
.page-list button[aria-current='true'] {
  border-color: var(--accent);
  box-shadow: 0 0 0 2px var(--accent);
}
.page-list li:not(:has(:checked)) .sheet {
  opacity: 0.55;
}
.page-list .checkbox {
  align-items: center;
  justify-content: center;
  gap: 8px;
  font-weight: 700;
  overflow-wrap: normal;
}

.page-editor {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  min-height: 0;
}
.page-editor .tools {
  display: flex;
  align-items: center;
  padding: 2px 8px;
}
.page-editor .tools p {
  flex: 1;
  padding-inline: 8px;
}
.page-view {
  display: flex;
  flex: 1;
  padding: 16px;
  overflow: auto;
  background: var(--strong-inset);
  outline-offset: -2px;
}
.paper {
  position: relative;
  display: grid;
  flex: none;
  width: min(100%, 780px);
  margin: auto;
  user-select: none;
}
.paper.enlarged {
  width: max(200%, 900px);
}

.box-layer {
  position: absolute;
  inset: 0;
  cursor: crosshair;
  /* One finger draws; two scroll and zoom. */
  touch-action: pinch-zoom;
}
.black-box {
  position: absolute;
  background: black;
  cursor: move;
  forced-color-adjust: none;
}
/* Paper is white in both themes, so these take the light theme's orange. */
.black-box.selected {
  outline: 2px solid #b23f08;
  outline-offset: 1px;
}
.black-box .corner {
  position: absolute;
  top: calc(100% - 10px);
  left: calc(100% - 10px);
  width: var(--target);
  height: var(--target);
  background: radial-gradient(circle at 12px 12px, white 4px, #b23f08 5px 7px, transparent 8px);
  cursor: nwse-resize;
}

@media (pointer: fine) {
  .black-box .corner {
    width: 24px;
    height: 24px;
  }
}

@media (max-width: 699px) {
  .redaction {
    flex-direction: column;
  }
  .page-list {
    flex-direction: row;
    padding: 8px 16px 0;
    border-right: 0;
    border-bottom: 1px solid var(--outline);
  }
  .page-list button {
    width: 56px;
    max-height: 56px;
  }
  .page-editor .tools {
    flex-wrap: wrap;
  }
  .page-editor .tools > :first-child {
    margin-right: auto;
  }
  .page-editor .tools p {
    flex-basis: 100%;
    order: 1;
    /* Its wording changes as a drag begins, which must not move the page. */
    min-height: 3em;
  }
  .redaction-foot p {
    flex-basis: 100%;
  }
}
