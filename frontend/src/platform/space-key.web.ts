/** Radios, checkboxes and switches answer to the space bar, which react-native-web gives to buttons alone. */
export function pressOnSpace(press: () => void): object {
  return {
    onKeyDown(event: KeyboardEvent): void {
      if (event.key !== ' ') return;
      event.preventDefault();
      press();
    },
  };
}
