import { FAULT_SWITCHES } from './fault-switches.js'

// `selections` maps a switch's label to the label of its selected option.
export function FaultPanel ({ model, selections, onSelect }) {
  return (
    <fieldset className='fault-panel'>
      <legend>Conditions</legend>
      {FAULT_SWITCHES.map((faultSwitch) => {
        const { label, options, isAvailable = () => true } = faultSwitch
        const optionLabels = isAvailable(model) ? Object.keys(options) : ['Unsupported']
        const selection = selections[label] ?? optionLabels[0]
        return (
          <label key={label} className={selection === optionLabels[0] ? undefined : 'is-changed'}>
            <span>{label}</span>
            <select value={selection} disabled={!isAvailable(model)} onChange={(event) => onSelect(faultSwitch, event.target.value)}>
              {optionLabels.map((optionLabel) => <option key={optionLabel}>{optionLabel}</option>)}
            </select>
          </label>
        )
      })}
    </fieldset>
  )
}
