import { useId } from "react";
import { StyleSheet, View } from "react-native";
import { ClipPath, Defs, G, Path, Rect, Svg } from "react-native-svg";
import { colors } from "../../theme/index.js";

// A formula's lengths are thousandths of an em.
const UNITS_PER_EM = 1000;
// Italic letters overhang their box.
const PADDING = 60;
// The formula font has thinner strokes and a smaller x-height than the system fonts.
const STROKE_WIDTH = 14;
const FONT_SIZE_RATIO = 1.12;

/** Returns the formula's {width, ascent, height} in points, beside text of `fontSize`. */
export function measureFormula({ width, ascent, descent }, fontSize) {
  const scale = (fontSize * FONT_SIZE_RATIO) / UNITS_PER_EM;
  return {
    width: (width + 2 * PADDING) * scale,
    ascent: (ascent + PADDING) * scale,
    height: (ascent + descent + 2 * PADDING) * scale,
  };
}

function ClippedGroup({ rectangle: [x, y, width, height], children }) {
  const id = useId().replace(/\W/g, "");
  return (
    <>
      <Defs>
        <ClipPath id={id}>
          <Rect x={x} y={y} width={width} height={height} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${id})`}>{children}</G>
    </>
  );
}

function Shape({ shape: [glyphId, x, y, scaleX = 1, scaleY = scaleX, clipRectangle], glyphs }) {
  // A glyph's y axis points up.
  const path = <Path d={glyphs[glyphId]} transform={`matrix(${scaleX} 0 0 ${-scaleY} ${x} ${y})`} />;
  return clipRectangle ? <ClippedGroup rectangle={clipRectangle}>{path}</ClippedGroup> : path;
}

function getViewBox({ width, ascent, descent }) {
  return [-PADDING, -ascent - PADDING, width + 2 * PADDING, ascent + descent + 2 * PADDING].join(" ");
}

/** Draws one item of a response's `formulas`. In a row with `alignItems: "baseline"` it sits on the text's baseline. */
export function Formula({ formula, glyphs, fontSize }) {
  const { width, ascent, height } = measureFormula(formula, fontSize);
  return (
    <View style={{ width, height }}>
      {/* A view's baseline is the bottom of its first child. */}
      <View style={{ height: ascent }} />
      <View style={styles.drawing}>
        <Svg width={width} height={height} viewBox={getViewBox(formula)}>
          <G fill={colors.text} stroke={colors.text} strokeWidth={STROKE_WIDTH}>
            {formula.shapes.map((shape, shapeIndex) => (
              <Shape key={shapeIndex} shape={shape} glyphs={glyphs} />
            ))}
          </G>
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { position: "absolute", top: 0, left: 0, pointerEvents: "none" },
});
