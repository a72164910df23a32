.status-bar {
    display: flex;
    flex: none;
    align-items: center;
    justify-content: space-between;
    height: 44px;
    padding: 0 28px;
    font-size: 14px;
    font-weight: 600;
}

.status-icons::after {
    content: '\f012  \f1eb  \f240';
    font: 12px FontAwesome6Free-Solid;
    word-spacing: 3px;
}

.screens {
    position: relative;
    flex: 1;
    overflow: clip;
}

.screen {
    position: absolute;
    inset: 0;
    display: flex;
    flex-direction: column;
}

/* Unlike `display: none`, this keeps a covered screen's layout and scroll offsets. */
.screen[inert] {
    visibility: hidden;
    opacity: 0;
}

.screen-content {
    display: flex;
    flex: 1;
    flex-direction: column;
    min-height: 0;
}

.top-bar {
    display: grid;
    flex: none;
    grid-template: 'back title action' 44px / 56px minmax(0, 1fr) 56px;
}

.top-bar h1 {
    grid-area: title;
    margin: 0;
    overflow: hidden;
    font: 18px/44px Fraunces-SemiBold;
    text-align: center;
    text-overflow: ellipsis;
    white-space: nowrap;
}

.top-bar button,
.tab-bar button {
    display: flex;
    flex-direction: column;
    align-items: center;
    justify-content: center;
    gap: 3px;
    padding: 0;
    border: 0;
    background: none;
    color: inherit;
    font: inherit;
    cursor: pointer;
}

.top-bar button:active {
    opacity: 0.5;
}

.top-bar-actions {
    display: flex;
    grid-area: action;
    flex-direction: row-reverse;
    padding-right: 6px;
}

.top-bar-actions button {
    flex: 0 0 44px;
}

.back-icon::before {
    content: '\f053';
    font: 18px FontAwesome6Free-Solid;
}

.bar-icon {
    width: 24px;
    height: 24px;
    background: currentcolor;
    mask: center / contain no-repeat;
}

.tab-bar {
    display: flex;
    flex: none;
    height: 54px;
    padding-bottom: 20px;
    border-top: 1px solid var(--border);
    background: var(--surface);
    color: var(--mutedText);
    font-size: 11px;
}

.tab-bar button {
    flex: 1;
}

.tab-bar button[aria-selected='true'] {
    color: var(--primary);
    font-weight: 600;
}

/* A small phone has neither a notch nor a home indicator. */
@media (max-height: 700px) {
    .status-bar {
        height: 20px;
        font-size: 12px;
    }

    .tab-bar {
        height: 48px;
        padding-bottom: 0;
    }
}
