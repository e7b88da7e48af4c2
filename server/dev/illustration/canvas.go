package illustration

import "github.com/fogleman/gg"

// canvas adds one-call filled and stroked shapes to a drawing context. Colors are hex strings.
type canvas struct {
	*gg.Context
	palette
}

func newCanvas(width, height int, colors palette) canvas {
	context := gg.NewContext(width, height)
	context.SetLineCapRound()
	context.SetLineJoinRound()
	return canvas{context, colors}
}

func (c canvas) fillPath(color string) {
	c.SetHexColor(color)
	c.Fill()
}

func (c canvas) strokePath(color string, lineWidth float64) {
	c.SetHexColor(color)
	c.SetLineWidth(lineWidth)
	c.Stroke()
}

func (c canvas) fillBackground(color string) {
	c.SetHexColor(color)
	c.Clear()
}

func (c canvas) fillRectangle(color string, x, y, width, height float64) {
	c.DrawRectangle(x, y, width, height)
	c.fillPath(color)
}

func (c canvas) fillRounded(color string, x, y, width, height, radius float64) {
	c.DrawRoundedRectangle(x, y, width, height, radius)
	c.fillPath(color)
}

func (c canvas) fillCircle(color string, x, y, radius float64) {
	c.DrawCircle(x, y, radius)
	c.fillPath(color)
}

func (c canvas) fillEllipse(color string, x, y, radiusX, radiusY float64) {
	c.DrawEllipse(x, y, radiusX, radiusY)
	c.fillPath(color)
}

// fillPolygon takes coordinates as x, y pairs.
func (c canvas) fillPolygon(color string, coordinates ...float64) {
	c.addPoints(coordinates)
	c.ClosePath()
	c.fillPath(color)
}

// strokeLine takes coordinates as x, y pairs.
func (c canvas) strokeLine(color string, lineWidth float64, coordinates ...float64) {
	c.addPoints(coordinates)
	c.strokePath(color, lineWidth)
}

func (c canvas) strokeCircle(color string, lineWidth, x, y, radius float64) {
	c.DrawCircle(x, y, radius)
	c.strokePath(color, lineWidth)
}

func (c canvas) strokeCurve(color string, lineWidth, startX, startY, controlX, controlY, endX, endY float64) {
	c.MoveTo(startX, startY)
	c.QuadraticTo(controlX, controlY, endX, endY)
	c.strokePath(color, lineWidth)
}

func (c canvas) addPoints(coordinates []float64) {
	for index := 0; index+1 < len(coordinates); index += 2 {
		c.LineTo(coordinates[index], coordinates[index+1])
	}
}

// drawRotated runs draw with the canvas rotated clockwise about x, y.
func (c canvas) drawRotated(degrees, x, y float64, draw func()) {
	c.Push()
	c.RotateAbout(gg.Radians(degrees), x, y)
	draw()
	c.Pop()
}
