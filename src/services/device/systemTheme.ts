/** The parts of the interface that the operating system draws. */
export interface SystemTheme {
  /** Applies to keyboards, pickers, share sheets and scroll indicators. `auto` follows the device. */
  setColorScheme(colorScheme: 'auto' | 'light' | 'dark'): void;
  /** Sets the colour of the root view, which shows during screen and keyboard transitions. */
  setBackgroundColor(color: string): Promise<void>;
}
