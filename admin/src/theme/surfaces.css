.tone-info {
  --tone: var(--second);
}
.tone-accent {
  --tone: var(--accent);
}
.tone-good {
  --tone: var(--good);
}
.tone-caution {
  --tone: var(--caution);
}
.tone-bad {
  --tone: var(--bad);
}
.tone-orphan {
  --tone: var(--orphan);
}
.tone-water {
  --tone: var(--water);
}
.tone-nature {
  --tone: var(--nature);
}
.tone-sick {
  --tone: var(--sick);
}

.badge,
.disc,
.notice {
  background: color-mix(in srgb, var(--tone) 9%, var(--card));
}
.badge {
  display: inline-block;
  padding: 3px 10px;
  border-radius: 14px;
  color: var(--tone);
  font-size: 0.8125rem;
  font-weight: 700;
  white-space: nowrap;
}
.disc {
  display: grid;
  flex: none;
  place-items: center;
  width: 32px;
  height: 32px;
  border-radius: 50%;
  color: var(--tone);
  font-weight: 800;
}
.disc .icon {
  width: 16px;
  height: 16px;
}
.house {
  display: inline-flex;
  align-items: center;
  gap: 8px;
  font-weight: 700;
  overflow-wrap: normal;
}

.notice {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
  padding: 12px 16px;
  border: 1px solid color-mix(in srgb, var(--tone) 25%, var(--card));
  border-radius: 14px;
}
.notice > .icon {
  color: var(--tone);
}
.notice:not(:has(> .button)) > .icon {
  align-self: start;
  margin-top: 1px;
}
.notice > div {
  flex: 1 1 150px;
}

.card {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 20px;
  padding: clamp(16px, 3vw, 24px);
  border: 1px solid var(--outline);
  border-radius: 18px;
  background: var(--card);
  container-type: inline-size;
}
.card[id] {
  scroll-margin-top: 20px;
}
.card.flush {
  gap: 0;
  padding: 0;
  overflow: hidden;
}
.card > :is(ul, ol, .actions):empty {
  display: none;
}
.inset {
  padding: 16px;
  border-radius: 14px;
  background: var(--inset);
}

.rows > li + li {
  border-top: 1px solid var(--outline);
}
.rows:not(.flush) > li {
  padding-block: 12px;
}
.rows:not(.flush) > li:first-child {
  padding-top: 0;
}
.rows:not(.flush) > li:last-child {
  padding-bottom: 0;
}
.row {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 16px;
}
.row-link {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 16px 20px;
  outline-offset: -4px;
}
.row-link > .icon {
  color: var(--second);
}
.row-link:hover {
  background: var(--inset);
}
a:active {
  opacity: 0.7;
}

.skeleton {
  height: 200px;
  border-radius: 18px;
  background: var(--inset);
}

@media (prefers-reduced-motion: no-preference) {
  .skeleton {
    animation: pulse 0.9s ease-in-out infinite alternate;
  }
}

@keyframes pulse {
  to {
    opacity: 0.4;
  }
}

.dialog {
  display: flex;
  flex-direction: column;
  gap: 16px;
  width: min(520px, 100vw - 16px);
  max-width: none;
  margin: auto;
  padding: 16px 24px 24px;
  border: 1px solid var(--outline);
  border-radius: 24px;
  background: var(--card);
  color: inherit;
}
.dialog::backdrop {
  background: #000000a0;
}
.dialog-title {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  margin-right: -12px;
}
.dialog.wide {
  gap: 0;
  width: min(960px, 100vw - 16px);
  height: 100%;
  padding: 0;
  overflow: hidden;
}
.dialog.wide .dialog-title {
  margin: 4px 8px 4px 20px;
}
.dialog iframe {
  flex: 1;
  border: 0;
}

.dialog-title .button,
.notice .button.quiet {
  color: var(--text);
}
