import type { ReactElement } from 'react';

import type { FakeAppLifecycle } from '../fake-app-lifecycle';

type Props<State, Name extends keyof State> = {
  appLifecycle: FakeAppLifecycle;
  label: string;
  state: State;
  name: Name;
  options: State[Name][];
};

/** Sets a field of a stand-in's `state` as a visit to the system settings does: the app leaves and returns. */
export function DeviceSetting<State extends object, Name extends keyof State>({
  appLifecycle,
  label,
  state,
  name,
  options,
}: Props<State, Name>): ReactElement {
  function selectOption(index: number): void {
    appLifecycle.setForeground(false);
    Object.assign(state, { [name]: options[index] });
    appLifecycle.setForeground(true);
  }
  return (
    <div>
      {label}
      <select
        aria-label={label}
        value={String(state[name])}
        onChange={(event) => selectOption(event.target.selectedIndex)}
      >
        {options.map((option) => (
          <option key={String(option)}>{String(option)}</option>
        ))}
      </select>
    </div>
  );
}
