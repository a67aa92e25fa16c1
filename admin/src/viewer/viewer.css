.viewer {
  position: fixed;
  inset: 0;
  display: flex;
  flex-direction: column;
}

.viewer-message {
  display: grid;
  justify-items: center;
  gap: 16px;
  max-width: 360px;
  margin: auto;
  padding: 20px;
  color: var(--second);
  text-align: center;
}
.viewer-message > .icon {
  width: 40px;
  height: 40px;
}

.scroller {
  position: relative;
  display: flex;
  flex: 1;
  overflow: auto;
  overflow-anchor: none;
  background: var(--strong-inset);
  outline-offset: -2px;
  touch-action: pan-x pan-y;
}
.sheets {
  display: grid;
  flex: none;
  gap: 8px;
  width: calc(min(100%, 900px) * var(--zoom, 1));
  margin: auto;
  padding: 8px;
  user-select: none;
}

.toolbar {
  display: flex;
  justify-content: space-between;
  padding: 4px;
  border-top: 1px solid var(--outline);
  background: var(--card);
  font-variant-numeric: tabular-nums;
  font-weight: 600;
  white-space: nowrap;
}
.toolbar > div {
  display: flex;
  align-items: center;
}
.toolbar .button {
  padding-inline: 11px;
  color: var(--text);
}

@media (max-width: 479px) {
  .toolbar .wide-only {
    display: none;
  }
}
