import { useState, type CSSProperties } from 'react';
import { standInControls, type StandInSettings } from './store/standInStore';

const CHOICES: { [Name in keyof StandInSettings]: StandInSettings[Name][] } = {
  account: ['free', 'trial', 'trialEnded', 'pro', 'refunded'],
  behavior: ['normal', 'slow', 'failing', 'silent', 'pending', 'cancelled'],
};

/** A tab on the top edge of the preview that sets the stand-in store and breaks the database. */
export function DevPanel() {
  const [store, setStore] = useState<StandInSettings | null>(null);
  const [rejectWrites, setRejectWrites] = useState(false);

  async function change(patch: Partial<StandInSettings>) {
    await standInControls.change(patch);
    setStore(await standInControls.read());
  }

  function breakDatabase(broken: boolean) {
    setRejectWrites(broken);
    void previewSql.execAsync(`PRAGMA query_only = ${broken}`);
  }

  return (
    <aside aria-label="Dev panel" style={styles.corner}>
      <button
        aria-label="Dev panel"
        style={styles.tab}
        onClick={() => (store ? setStore(null) : change({}))}
      >
        DEV
      </button>
      {store && (
        <div style={styles.panel}>
          {(['account', 'behavior'] as const).map((name) => (
            <label key={name}>
              Store {name}{' '}
              <select
                value={store[name]}
                onChange={({ target }) => change({ [name]: target.value })}
              >
                {CHOICES[name].map((choice) => (
                  <option key={choice}>{choice}</option>
                ))}
              </select>
            </label>
          ))}
          <label>
            <input
              type="checkbox"
              checked={rejectWrites}
              onChange={({ target }) => breakDatabase(target.checked)}
            />{' '}
            Database rejects writes
          </label>
        </div>
      )}
    </aside>
  );
}

const dark = { background: '#14213A', color: 'white', border: 0 };
const styles = {
  corner: { position: 'fixed', top: 0, left: 0, display: 'grid', justifyItems: 'start' },
  tab: { ...dark, font: '9px/11px sans-serif', padding: '0 4px', cursor: 'pointer' },
  panel: { ...dark, font: '14px sans-serif', display: 'grid', gap: 12, padding: 12 },
} satisfies Record<string, CSSProperties>;
