.modal {
    box-sizing: border-box;
    padding: 0;
    border: 0;
    background: light-dark(#f4f4f4, #2c2c2e);
    color: light-dark(#000, #fff);
    outline: none;
}

.modal::backdrop {
    background: rgb(0 0 0 / 40%);
}

.full-screen {
    display: flex;
    width: 100%;
    max-width: none;
    height: 100%;
    max-height: none;
}

.alert {
    width: 270px;
    border-radius: 14px;
    text-align: center;
}

.share-sheet {
    width: 100%;
    max-width: none;
    margin-bottom: 0;
    border-radius: 14px 14px 0 0;
}

.alert,
.share-sheet {
    h2 {
        margin: 20px 16px 4px;
        font-size: 17px;
        font-weight: 600;
    }

    p {
        margin: 0 16px 20px;
        font-size: 13px;
        overflow-wrap: anywhere;
        white-space: pre-wrap;
    }

    .choices {
        display: flex;
        flex-wrap: wrap;
        gap: 1px;
        padding-top: 1px;
        background: light-dark(#d1d1d6, #48484a);
    }

    button {
        flex: 1;
        height: 44px;
        padding: 0 12px;
        border: 0;
        outline: none;
        background: light-dark(#f4f4f4, #2c2c2e);
        color: light-dark(#0062cc, #5eb0ff);
        font: inherit;
        font-size: 17px;
        white-space: nowrap;
        cursor: pointer;
    }

    button:active,
    button:focus-visible {
        background: light-dark(#e8e8e8, #363638);
    }

    button:last-child {
        font-weight: 600;
    }

    button.destructive {
        color: light-dark(#c70013, #ff8078);
    }
}

.share-sheet p {
    margin-top: 12px;
    padding: 12px;
    border-radius: 10px;
    background: light-dark(#fff, #1c1c1e);
    font-size: 15px;
}
