import { TextInput } from 'react-native';

// The bottom sheet's text input calls this on blur, and react-native-web does not have it.
Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

const addStyleRules = (textContent: string): void =>
  document.head.append(Object.assign(document.createElement('style'), { textContent }));

// A phone draws neither focus rings on inputs nor permanent scroll bars.
addStyleRules('input, textarea { outline: none; } * { scrollbar-width: none; }');

// A covered screen keeps its layout on a phone. Under `display: none`, FlashList measures each row as 0 px high, so it
// mounts all of them and loads every page. The screen's card stays invisible by its own style.
addStyleRules('[style="display: none;"]:has(> [style*="visibility: hidden"]) { display: flex !important; }');
