@tailwind base;
@tailwind components;
@tailwind utilities;

/* What react-native-web gives a View and a Text, for the elements that Touchable and AppText draw. */
@layer base {
  [data-view] {
    position: relative;
    z-index: 0;
    display: flex;
    flex-direction: column;
    flex-shrink: 0;
    align-content: flex-start;
    min-width: 0;
    min-height: 0;
  }

  [data-text] {
    position: relative;
    text-align: start;
    white-space: pre-wrap;
    overflow-wrap: break-word;
  }
}

/*
 * In a browser the navigator takes a covered screen out of the layout. A list there would measure every row as
 * 0 px, lose its place and draw rows without end, so such a screen is only made invisible. It does not use
 * `content-visibility`, because Chromium can leave the page blank after one of those inside another is lifted.
 */
[aria-hidden='true'][style*='display: none']:has([data-testid='paged-list']) {
  display: flex !important;
  visibility: hidden;
}

/* A tab that is not shown only lies behind the one that is, where the Tab key would still find its controls. */
[aria-hidden='true'] [role='main'] {
  content-visibility: hidden;
}

/* As on a phone, text that may shrink can be narrower than its longest word, which then breaks. */
:where(.shrink, .flex-1) {
  min-width: 0;
}

/* `visibility` does the same, but restyles everything inside. */
@supports not (content-visibility: hidden) {
  [aria-hidden='true']:has([role='main']) {
    visibility: hidden;
  }
}

/* A form scrolls to the first field that is wrong, and its error stands below it. */
input,
textarea {
  scroll-margin-block: 56px;
}
