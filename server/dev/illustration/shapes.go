package illustration

import "math"

func (c canvas) drawSky(sunX, sunY, sunRadius float64) {
	c.fillBackground(c.sky)
	c.fillCircle(c.glow, sunX, sunY, sunRadius*1.55)
	c.fillCircle(c.sun, sunX, sunY, sunRadius)
}

// drawBackdrop is the background of a scene that shows a single object.
func (c canvas) drawBackdrop() {
	c.fillBackground(c.sky)
	c.fillCircle(c.glow, 640, 360, 320)
	c.fillCircle(c.far, 70, 700, 210)
	c.fillCircle(c.glow, 1230, 40, 170)
	c.drawSparkle(c.sun, 200, 170, 30)
	c.drawSparkle(c.sun, 1090, 430, 38)
	c.drawSparkle(c.sun, 1160, 330, 18)
}

func (c canvas) drawTabletop() {
	c.drawBackdrop()
	c.fillRectangle(c.near, 0, 600, Width, 120)
}

// drawHill fills the area under a curve from the left edge to the right edge.
func (c canvas) drawHill(color string, leftY, firstControlY, secondControlY, rightY float64) {
	c.MoveTo(0, leftY)
	c.CubicTo(420, firstControlY, 860, secondControlY, Width, rightY)
	c.LineTo(Width, Height)
	c.LineTo(0, Height)
	c.fillPath(color)
}

func (c canvas) drawWater(top float64) {
	c.fillRectangle(c.middle, 0, top, Width, Height-top)
	for index := range 9 {
		x := float64(30 + index*145)
		y := top + 40 + float64(index*53%130)
		c.strokeLine(c.far, 8, x, y, x+80, y)
	}
}

func (c canvas) drawCloud(x, y, scale float64) {
	c.fillRounded(c.paper, x-100*scale, y, 200*scale, 52*scale, 26*scale)
	c.fillCircle(c.paper, x-30*scale, y, 46*scale)
	c.fillCircle(c.paper, x+32*scale, y+8*scale, 34*scale)
}

func (c canvas) drawPine(color string, x, baseY, height float64) {
	c.fillPolygon(color, x, baseY-height, x+height*0.22, baseY-height*0.42, x-height*0.22, baseY-height*0.42)
	c.fillPolygon(color, x, baseY-height*0.72, x+height*0.3, baseY, x-height*0.3, baseY)
}

func (c canvas) drawTree(color string, x, baseY, height float64) {
	c.fillEllipse(color, x, baseY-height*0.6, height*0.25, height*0.4)
	c.strokeLine(c.ink, 7, x, baseY, x, baseY-height*0.55)
}

func (c canvas) drawSparkle(color string, x, y, radius float64) {
	c.MoveTo(x, y-radius)
	c.QuadraticTo(x, y, x+radius, y)
	c.QuadraticTo(x, y, x, y+radius)
	c.QuadraticTo(x, y, x-radius, y)
	c.QuadraticTo(x, y, x, y-radius)
	c.fillPath(color)
}

func (c canvas) drawStar(color string, x, y, radius float64) {
	for index := range 10 {
		distance := radius * (1 - 0.55*float64(index%2))
		angle := float64(index) * math.Pi / 5
		c.LineTo(x+distance*math.Sin(angle), y-distance*math.Cos(angle))
	}
	c.fillPath(color)
}

// drawLeaf draws a leaf that grows from x, y. An angle of 0 degrees points up.
func (c canvas) drawLeaf(color string, x, y, length, degrees float64) {
	c.drawRotated(degrees, x, y, func() {
		c.MoveTo(x, y)
		c.QuadraticTo(x+length*0.42, y-length*0.5, x, y-length)
		c.QuadraticTo(x-length*0.42, y-length*0.5, x, y)
		c.fillPath(color)
	})
}

func (c canvas) drawDistantBuildings(baseY float64) {
	for index := range 13 {
		height := float64(130 + index*89%170)
		c.fillRectangle(c.far, float64(index*102-20), baseY-height, 90, height)
	}
}
