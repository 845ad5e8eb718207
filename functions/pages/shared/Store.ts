/** State with one listener, which renders the page. */
export class Store<State> {
  onChange: (() => void) | undefined;

  constructor(public state: State) {}

  protected setState(fields: Partial<State>): void {
    this.state = { ...this.state, ...fields };
    this.onChange?.();
  }
}
