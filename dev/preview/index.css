:root {
    color-scheme: light dark;
    accent-color: #c23b1b;
    font:
        15px/1.4 Inter,
        system-ui,
        sans-serif;
}
body {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 48px;
    height: 100dvh;
    margin: 0;
    background: light-dark(#ddd5c8, #332a24);
    color: light-dark(#2a1e17, #f7efe5);
}
iframe {
    width: 390px;
    height: min(844px, 100dvh - 32px);
    border: 0;
    border-radius: 36px;
    box-shadow: 0 12px 48px rgb(0 0 0 / 25%);
}
aside,
#settings {
    display: grid;
    gap: 14px;
    width: 280px;
}
h1,
p {
    margin: 0;
}
h1 {
    font-size: 22px;
}
label,
#link {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 8px;
    width: 280px;
}
button,
select,
input {
    padding: 6px 10px;
    font: inherit;
    white-space: nowrap;
}
input {
    min-width: 0;
}
input[type='checkbox'] {
    width: 20px;
    height: 20px;
    margin: 0;
}
@media (max-width: 740px) {
    iframe {
        width: 100%;
        height: 100%;
        border-radius: 0;
    }
    aside {
        display: none;
    }
}
