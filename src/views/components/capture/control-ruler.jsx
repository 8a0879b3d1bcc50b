// A scale that slides under a fixed needle. Only a drag moves it, so a stray tap changes no camera.

import { useEffect, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { CONTROL_STOPS } from '#core/camera/camera-controls.js'
import { CONTROL_LABELS, formatControlValue } from '#core/camera/control-format.js'
import { clamp } from '#core/common/math.js'
import { DISABLED_OPACITY } from '#styles/spacing.js'
import { useTheme } from '#styles/theme-context.js'
import { READOUT_FONT_SCALE, ReadoutText } from '#views/components/capture/readout-text.jsx'
import { joinSpoken } from '#views/format/text-format.js'

// `stopSpacing` is in points. A stop has a label when its index is `firstLabelIndex` plus a multiple of `labelInterval`.
const SCALES = {
  iso: { stopSpacing: 20, labelInterval: 3, firstLabelIndex: 0 },
  shutterS: { stopSpacing: 20, labelInterval: 3, firstLabelIndex: 1 },
  wbK: { stopSpacing: 8, labelInterval: 10, firstLabelIndex: 0 },
  tint: { stopSpacing: 6, labelInterval: 10, firstLabelIndex: 0 },
  focus: { stopSpacing: 8, labelInterval: 10, firstLabelIndex: 0 },
  evBias: { stopSpacing: 8, labelInterval: 10, firstLabelIndex: 0 }
}

const ACCESSIBILITY_ACTIONS = [{ name: 'increment', label: 'Increase' }, { name: 'decrement', label: 'Decrease' }]
const INDEX_STEPS = { increment: 1, decrement: -1 }
const LABEL_WIDTH = 60
const TICK_AREA_HEIGHT = 32

// Draws the stops within `width` around the fractional `centerIndex`.
function Scale ({ name, centerIndex, width }) {
  const theme = useTheme()
  const { stopSpacing, labelInterval, firstLabelIndex } = SCALES[name]
  return CONTROL_STOPS[name].map((stop, index) => {
    const left = width / 2 + (index - centerIndex) * stopSpacing
    if (left < 0 || left > width) return null
    const isMajor = index % labelInterval === firstLabelIndex
    const hasLabelSpace = left >= LABEL_WIDTH / 3 && left <= width - LABEL_WIDTH / 3
    return (
      <View key={stop} style={[styles.stop, { left: left - LABEL_WIDTH / 2 }]}>
        <View style={[isMajor ? styles.majorTick : styles.minorTick, { backgroundColor: isMajor ? theme.text : theme.borderStrong }]} />
        {isMajor && hasLabelSpace && <ReadoutText variant='caption' color='textSecondary' maxFontSizeMultiplier={READOUT_FONT_SCALE}>{formatControlValue(name, stop)}</ReadoutText>}
      </View>
    )
  })
}

// `stop` is an entry of CONTROL_STOPS[name], and so is the argument of `onChange`.
export function ControlRuler ({ name, stop, valueText, isAuto, isDisabled, onChange, onDraggingChange }) {
  const theme = useTheme()
  const [width, setWidth] = useState(0)
  const [dragIndex, setDragIndex] = useState(null)
  const dragOriginRef = useRef(null)
  const stops = CONTROL_STOPS[name]
  const stopIndex = stops.indexOf(stop)
  const clampIndex = (index) => clamp(index, 0, stops.length - 1)

  // A ruler that unmounts during a drag receives no release event.
  useEffect(() => () => onDraggingChange(false), [onDraggingChange])

  function selectIndex (index) {
    if (index !== stopIndex && !isDisabled) onChange(stops[index])
  }

  function startDrag ({ nativeEvent }) {
    dragOriginRef.current = { pageX: nativeEvent.pageX, index: stopIndex }
    onDraggingChange(true)
  }

  function moveDrag ({ nativeEvent }) {
    const origin = dragOriginRef.current
    const index = clampIndex(origin.index - (nativeEvent.pageX - origin.pageX) / SCALES[name].stopSpacing)
    setDragIndex(index)
    selectIndex(Math.round(index))
  }

  function endDrag () {
    setDragIndex(null)
    onDraggingChange(false)
  }

  return (
    <View
      accessible
      accessibilityRole='adjustable'
      accessibilityLabel={CONTROL_LABELS[name]}
      aria-valuetext={joinSpoken([valueText, isAuto && 'Auto'])}
      aria-disabled={isDisabled}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => selectIndex(clampIndex(stopIndex + INDEX_STEPS[nativeEvent.actionName]))}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => !isDisabled}
      onResponderGrant={startDrag}
      onResponderMove={moveDrag}
      onResponderRelease={endDrag}
      onResponderTerminate={endDrag}
      onResponderTerminationRequest={() => false}
      style={[styles.ruler, isDisabled && styles.disabled]}
    >
      <View style={[StyleSheet.absoluteFill, styles.scale]}>
        <Scale name={name} centerIndex={dragIndex ?? stopIndex} width={width} />
        <View style={[styles.needle, dragIndex !== null && styles.activeNeedle, { backgroundColor: isAuto ? theme.text : theme.accent }]} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  ruler: { height: 56, overflow: 'hidden', userSelect: 'none' },
  disabled: { opacity: DISABLED_OPACITY },
  // Ticks unmount as they leave the ruler, and a touch on one would end with it.
  scale: { alignItems: 'center', pointerEvents: 'none' },
  stop: { position: 'absolute', top: 0, width: LABEL_WIDTH, alignItems: 'center', gap: 6 },
  majorTick: { width: 1, height: 22, marginTop: TICK_AREA_HEIGHT - 26 },
  minorTick: { width: 1, height: 12, marginTop: TICK_AREA_HEIGHT - 16 },
  needle: { width: 3, height: TICK_AREA_HEIGHT },
  activeNeedle: { width: 5 }
})
