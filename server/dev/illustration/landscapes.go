package illustration

func drawPylon(c canvas) {
	c.drawSky(830, 340, 150)
	c.drawHill(c.far, 520, 380, 600, 440)
	c.drawHill(c.middle, 560, 440, 660, 520)
	c.drawHill(c.near, 660, 570, 600, 670)
	c.strokeLine(c.ink, 11, 440, 650, 510, 110, 580, 650)
	c.strokeLine(c.ink, 7, 492, 250, 540, 345, 468, 440, 566, 540, 442, 640)
	c.strokeLine(c.ink, 7, 528, 250, 480, 345, 552, 440, 454, 540, 578, 640)
	for _, y := range []float64{220, 310} {
		c.strokeLine(c.ink, 9, 400, y, 620, y, 510, y-42, 400, y)
		c.strokeCurve(c.ink, 5, 0, y+50, 220, y+130, 400, y+6)
		c.strokeCurve(c.ink, 5, 620, y+6, 940, y+190, Width, y+70)
	}
}

func drawField(c canvas) {
	c.drawSky(1080, 150, 60)
	c.drawCloud(430, 150, 1.2)
	c.drawCloud(130, 270, 0.7)
	c.drawHill(c.far, 430, 350, 450, 390)
	for index := range 3 {
		x := float64(660 + index*100)
		c.fillRectangle(c.paper, x, 290, 88, 210)
		c.fillPolygon(c.accent, x-6, 292, x+44, 245, x+94, 292)
		c.fillRectangle(c.glow, x+62, 292, 26, 208)
	}
	c.drawHill("#F7D87A", 480, 420, 500, 460)
	c.drawHill("#E8B94E", 620, 520, 600, 570)
	for index := range 4 {
		x := float64(340 + index*82)
		top := float64(370 + index%2*60)
		c.strokeLine("#A8701F", 7, x, Height, x, top)
		c.drawLeaf("#C4862A", x, top+10, 60, 0)
		for grainIndex := range 4 {
			y := top + 42 + float64(grainIndex*34)
			c.drawLeaf("#C4862A", x, y, 58, -38)
			c.drawLeaf("#A8701F", x, y, 58, 38)
		}
	}
}

func drawWindFarm(c canvas) {
	c.drawSky(400, 380, 120)
	c.drawCloud(1060, 130, 0.9)
	c.drawHill(c.far, 500, 420, 560, 430)
	c.drawTurbine(190, 370, 0.45, 50)
	c.drawTurbine(960, 350, 0.6, 80)
	c.drawHill(c.middle, 560, 640, 470, 560)
	c.drawTurbine(660, 250, 1, 18)
	c.drawHill(c.near, 640, 580, 680, 640)
}

func (c canvas) drawTurbine(hubX, hubY, scale, degrees float64) {
	baseY := hubY + 420*scale
	c.fillPolygon(c.paper, hubX-7*scale, hubY, hubX+7*scale, hubY, hubX+18*scale, baseY, hubX-18*scale, baseY)
	for index := range 3 {
		c.drawRotated(degrees+float64(index*120), hubX, hubY, func() {
			c.fillPolygon(c.paper, hubX-8*scale, hubY, hubX-4*scale, hubY-215*scale, hubX+28*scale, hubY-50*scale)
		})
	}
	c.fillCircle(c.accent, hubX, hubY, 19*scale)
}

func drawMountains(c canvas) {
	c.drawSky(860, 200, 85)
	c.fillPolygon(c.far, -60, 620, 200, 280, 480, 560, 1040, 270, 1380, 640)
	c.fillPolygon(c.middle, 180, 660, 600, 150, 1060, 660)
	c.fillPolygon(c.near, 600, 150, 1060, 660, 700, 660, 640, 420)
	c.fillPolygon(c.paper, 600, 150, 726, 290, 660, 268, 618, 320, 565, 266, 485, 290)
	c.drawHill(c.near, 580, 540, 680, 560)
	c.drawHill(c.ink, 680, 640, 690, 660)
	for index, x := range []float64{90, 190, 340, 420, 880, 970, 1120, 1210} {
		c.drawPine(c.ink, x, 690, float64(160+index*47%90))
	}
}

func drawVillage(c canvas) {
	c.drawSky(880, 220, 90)
	c.drawCloud(250, 150, 0.9)
	c.drawHill(c.far, 440, 340, 500, 400)
	c.drawHill(c.middle, 560, 480, 500, 560)
	c.drawCottage(790, 430, 170)
	c.drawCottage(420, 390, 290)
	c.drawHill(c.near, 620, 570, 560, 640)
	c.drawTree(c.near, 320, 600, 280)
	c.drawTree(c.near, 1060, 610, 250)
	c.drawTree(c.near, 1170, 630, 180)
	c.drawTree(c.near, 170, 615, 190)
}

func (c canvas) drawCottage(x, y, width float64) {
	unit := width / 10
	c.fillRectangle(c.ink, x+7*unit, y-5*unit, unit, 3*unit)
	c.fillRectangle(c.paper, x, y, width, 10*unit)
	c.fillPolygon(c.accent, x-unit, y, x+2*unit, y-4*unit, x+8*unit, y-4*unit, x+11*unit, y)
	c.fillRounded(c.ink, x+6.3*unit, y+1.8*unit, 2.2*unit, 8*unit, unit/3)
	c.fillRectangle(c.gold, x+1.5*unit, y+1.6*unit, 3*unit, 2.6*unit)
	c.strokeLine(c.paper, 5, x+3*unit, y+unit, x+3*unit, y+5*unit)
}

func drawPort(c canvas) {
	c.drawSky(900, 250, 110)
	c.drawCloud(200, 160, 0.9)
	c.drawHill(c.far, 470, 440, 520, 450)
	c.drawWater(520)
	containerColors := []string{c.accent, c.gold, c.near, c.paper}
	for column, rowCount := range []int{2, 3, 3, 1} {
		for row := range rowCount {
			color := containerColors[(column+row*3)%len(containerColors)]
			c.fillRounded(color, float64(490+column*104), float64(402-row*60), 98, 55, 5)
		}
	}
	c.fillRectangle(c.accent, 385, 225, 42, 70)
	c.fillRounded(c.paper, 355, 285, 115, 180, 8)
	c.strokeLine(c.ink, 14, 380, 325, 448, 325)
	c.strokeLine(c.ink, 14, 380, 365, 448, 365)
	c.fillPolygon(c.ink, 310, 460, 880, 460, 910, 430, 990, 430, 910, 575, 350, 575)
	c.fillPolygon(c.accent, 342, 552, 923, 552, 910, 575, 350, 575)
}

func drawDrone(c canvas) {
	c.drawSky(640, 300, 170)
	c.drawCloud(170, 200, 0.8)
	c.drawCloud(1120, 130, 0.7)
	c.drawHill(c.far, 560, 460, 620, 500)
	c.drawHill(c.near, 620, 680, 560, 640)
	for _, x := range []float64{120, 200, 1040, 1130} {
		c.drawPine(c.near, x, 660, 150)
	}
	c.drawRotated(-7, 640, 300, func() {
		c.strokeLine(c.ink, 20, 420, 235, 420, 280, 860, 280, 860, 235)
		c.fillEllipse(c.near, 420, 222, 115, 11)
		c.fillEllipse(c.near, 860, 222, 115, 11)
		c.strokeLine(c.ink, 12, 570, 320, 525, 410, 490, 410)
		c.strokeLine(c.ink, 12, 710, 320, 755, 410, 790, 410)
		c.fillRounded(c.ink, 600, 320, 80, 70, 18)
		c.fillRounded(c.accent, 540, 240, 200, 90, 42)
		c.fillCircle(c.gold, 640, 358, 17)
	})
}

func drawRocket(c canvas) {
	c.drawBackdrop()
	c.fillCircle(c.gold, 900, 540, 54)
	c.drawSparkle(c.sun, 420, 190, 34)
	c.drawRotated(35, 640, 360, func() {
		c.drawLeaf(c.accent, 640, 470, 230, 180)
		c.drawLeaf(c.gold, 640, 470, 150, 180)
		c.fillPolygon(c.accent, 640, 290, 780, 440, 780, 540, 640, 440, 500, 540, 500, 440)
		c.MoveTo(640, 60)
		c.CubicTo(760, 180, 750, 360, 705, 490)
		c.LineTo(575, 490)
		c.CubicTo(530, 360, 520, 180, 640, 60)
		c.fillPath(c.paper)
		c.fillRounded(c.ink, 580, 484, 120, 28, 8)
		c.fillCircle(c.ink, 640, 250, 50)
		c.fillCircle(c.far, 640, 250, 35)
	})
}
