.pager {
    position: relative;
    flex: 1;
    overflow: clip;
    user-select: none;
}

/* Each nested scroll view would otherwise claim a horizontal touch. */
.pager,
.pager * {
    touch-action: pan-y;
}

.pager-track {
    position: absolute;
    inset: 0;
    display: flex;
}

.pager-page {
    position: relative;
    display: flex;
    flex: 0 0 100%;
    flex-direction: column;
    min-width: 0;
}
