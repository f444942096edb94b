/** A phone already lets a hardware keyboard press any control. */
export function pressOnSpace(_press: () => void): object {
  return {};
}
