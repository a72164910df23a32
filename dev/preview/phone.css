@import './navigator/navigator.css';
@import './fakes/modal.css';
@import './fakes/pager.css';

@font-face {
    font-family: Fraunces-Medium;
    src: url('../../assets/fonts/Fraunces-Medium.ttf');
}

@font-face {
    font-family: Fraunces-SemiBold;
    src: url('../../assets/fonts/Fraunces-SemiBold.ttf');
}

@font-face {
    font-family: FontAwesome6Free-Solid;
    font-weight: 100 900;
    src: url('../../node_modules/@react-native-vector-icons/fontawesome6/fonts/FontAwesome6_Solid.ttf');
}

/* react-native-web's system font stack names Roboto. Where Inter is installed, it stands in. */
@font-face {
    font-family: Roboto;
    font-weight: 400;
    src: local('Inter Regular'), local('Inter');
}

@font-face {
    font-family: Roboto;
    font-weight: 500 900;
    src: local('Inter-SemiBold');
}

:root {
    color-scheme: light dark;
}

body {
    margin: 0;
    overflow: hidden;
    background: var(--background);
    color: var(--text);
    font:
        16px/1.3 Roboto,
        system-ui,
        sans-serif;
}

#root {
    display: flex;
    flex-direction: column;
    height: 100dvh;
}

/* A phone draws neither a permanent scroll bar nor a focus ring around a text field. */
* {
    scrollbar-width: none;
}

input,
textarea {
    outline: none;
}

/* Set by largeText.ts. */
[data-scaled-text] {
    font-size: var(--font-size) !important;
    line-height: var(--line-height) !important;
}

/* A phone's multiline field grows with its text. */
textarea {
    field-sizing: content;
}
