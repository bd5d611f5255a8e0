import { TextInput } from 'react-native';

// The bottom sheet's text input calls this on blur, and react-native-web does not have it.
Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

// A phone draws neither focus rings on inputs nor permanent scroll bars.
const style = document.createElement('style');
style.textContent = 'input, textarea { outline: none; } * { scrollbar-width: none; }';
document.head.append(style);
