import { type ComponentType, createContext } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

/** A sheet substitutes its own text input, which it tracks in order to stay above the keyboard. */
export const InputContext = createContext<{ Input: ComponentType<TextInputProps> }>({ Input: TextInput });
