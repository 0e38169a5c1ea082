import { SCENARIO_NAMES } from '../launchOptions';

export function DataPanel({ onLaunch }: { onLaunch(query: string): void }) {
  const loadScenario = (scenarioName: string) => onLaunch(`?scenario=${scenarioName}`);

  return (
    <section>
      <h2>Data</h2>
      <div className="panel-buttons">
        <button className="panel-primary" onClick={() => loadScenario('sample')}>
          Load sample data
        </button>
        <button onClick={() => loadScenario('large')}>Load large data</button>
        <button onClick={() => loadScenario('empty')}>Reset</button>
      </div>
      <div className="panel-buttons">
        <select
          aria-label="Scenario"
          value=""
          onChange={(event) => loadScenario(event.target.value)}
        >
          <option value="" disabled>
            Load a scenario…
          </option>
          {SCENARIO_NAMES.map((name) => (
            <option key={name}>{name}</option>
          ))}
        </select>
        <button onClick={() => onLaunch('')}>Restart the app</button>
      </div>
    </section>
  );
}
