import { useEffect, useRef, useState } from 'react';
import { removeScenarioParameter } from '../browser/urlParameters';
import type { FakeServices } from '../fakes/createFakeServices';
import { SCENARIO_NAMES } from '../sampleData/sampleProfiles';
import { DeviceControls } from './DeviceControls';

const POLL_INTERVAL_MS = 250;

/** The app in a phone frame, beside the control panel. The iframe gives the app a phone's window. */
export function PreviewPage() {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [initialUrl] = useState(window.location.href);
  // A new object at each poll renders the current state of the fakes, which emit no change events.
  const [{ services }, setDevice] = useState<{ services?: FakeServices }>({});

  useEffect(() => {
    removeScenarioParameter();
    const intervalId = setInterval(
      () => setDevice({ services: frameRef.current?.contentWindow?.previewServices }),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(intervalId);
  }, []);

  function openScenario(scenarioName: string) {
    const url = new URL(window.location.href);
    url.searchParams.set('scenario', scenarioName);
    frameRef.current?.contentWindow?.location.replace(url);
  }

  return (
    <div className="preview-page">
      <div className="phone-frame">
        <iframe ref={frameRef} title="Cloverpace" src={initialUrl} />
      </div>
      <aside className="panel">
        <h1>Cloverpace preview</h1>
        <fieldset>
          <legend>Scenario (replaces all data)</legend>
          {SCENARIO_NAMES.map(scenarioName => (
            <button key={scenarioName} onClick={() => openScenario(scenarioName)}>
              {scenarioName}
            </button>
          ))}
        </fieldset>
        <fieldset>
          <legend>App</legend>
          <button onClick={() => frameRef.current?.contentWindow?.location.reload()}>
            Restart the app
          </button>
          <button onClick={() => services?.database.failNextWrite()}>Fail the next write</button>
        </fieldset>
        {services && <DeviceControls services={services} />}
      </aside>
    </div>
  );
}
