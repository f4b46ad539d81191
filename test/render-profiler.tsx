import { mapValues, uniq } from 'es-toolkit';
import { Profiler, type ComponentType, type ProfilerOnRenderCallback } from 'react';
import type { AccessibilityProps } from 'react-native';

type ComponentModule = Record<string, ComponentType<AccessibilityProps>>;

const recordRender = jest.fn<void, Parameters<ProfilerOnRenderCallback>>();

/**
 * A jest.mock factory that wraps each component of modulePath in a Profiler, whose id is the
 * accessibilityLabel, or else the component's name. A Profiler reports each render of its parent,
 * so to observe a memoized row, profile a component inside the row.
 */
export function profileModule(modulePath: string): ComponentModule {
  return mapValues(
    jest.requireActual<ComponentModule>(modulePath),
    (Component, name) =>
      function ProfiledComponent(props: AccessibilityProps) {
        return (
          <Profiler id={props.accessibilityLabel ?? name} onRender={recordRender}>
            <Component {...props} />
          </Profiler>
        );
      },
  );
}

/** Returns the sorted, distinct ids of the Profilers that rendered during runStep. */
export async function recordRenderedIds(runStep: () => Promise<void>): Promise<string[]> {
  recordRender.mockClear();
  await runStep();
  return uniq(recordRender.mock.calls.map(([id]) => id)).sort();
}
