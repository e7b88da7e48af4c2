package illustration

func drawSkyline(c canvas) {
	c.drawSky(840, 170, 68)
	c.drawDistantBuildings(640)
	for index, height := range []float64{230, 330, 270, 500, 360, 260, 380, 240} {
		x := float64(10 + index*160)
		top := Height - height
		c.fillRectangle([]string{c.near, c.ink}[index%2], x, top, 148, height)
		for windowIndex := range int(height/60) * 3 {
			if (windowIndex*7+index*3)%5 < 2 {
				c.fillRounded(c.gold, x+22+float64(windowIndex%3*40), top+30+float64(windowIndex/3*58), 22, 30, 3)
			}
		}
	}
	c.strokeLine(c.ink, 7, 564, 220, 564, 140)
}

func drawTram(c canvas) {
	c.drawSky(930, 170, 75)
	c.drawDistantBuildings(600)
	c.drawTree(c.middle, 140, 600, 260)
	c.drawTree(c.middle, 1140, 600, 230)
	c.fillRectangle(c.near, 0, 590, Width, 130)
	c.strokeLine(c.ink, 4, 0, 170, Width, 170)
	c.strokeLine(c.ink, 8, 620, 290, 690, 230, 630, 172)
	for _, x := range []float64{420, 500, 780, 860} {
		c.fillCircle(c.ink, x, 562, 34)
	}
	c.fillRounded(c.ink, 520, 275, 240, 40, 12)
	c.fillRounded(c.accent, 310, 300, 660, 255, 52)
	c.fillRounded(c.paper, 310, 300, 660, 150, 52)
	c.fillRectangle(c.paper, 310, 400, 660, 60)
	for _, x := range []float64{340, 460, 715, 835} {
		c.fillRounded(c.near, x, 340, 105, 95, 16)
	}
	c.fillRounded(c.ink, 590, 340, 100, 200, 12)
	c.strokeLine(c.gold, 5, 640, 352, 640, 528)
	c.fillCircle(c.gold, 938, 497, 15)
}

func drawBridge(c canvas) {
	c.drawSky(640, 370, 125)
	c.drawCloud(1100, 130, 0.8)
	c.drawHill(c.far, 430, 520, 520, 410)
	c.drawWater(540)
	for _, x := range []float64{400, 880} {
		for index := 1; index <= 4; index++ {
			span, top := float64(index*58), float64(270-index*32)
			c.strokeLine(c.ink, 4, x-span, 470, x, top, x+span, 470)
		}
		c.fillPolygon(c.accent, x-11, 115, x+11, 115, x+22, 600, x-22, 600)
		c.fillRounded(c.ink, x-44, 585, 88, 26, 8)
	}
	c.fillRectangle(c.ink, 0, 465, Width, 28)
}

func drawTownHall(c canvas) {
	c.drawSky(890, 220, 85)
	c.drawCloud(280, 170, 0.9)
	c.drawDistantBuildings(640)
	c.strokeLine(c.ink, 7, 640, 200, 640, 70)
	c.fillRectangle("#2F6FD0", 644, 72, 92, 30)
	c.fillRectangle("#FFD23F", 644, 102, 92, 30)
	c.fillRectangle(c.near, 400, 320, 480, 270)
	c.fillPolygon(c.paper, 360, 315, 640, 180, 920, 315, 920, 345, 360, 345)
	c.fillCircle(c.gold, 640, 272, 36)
	c.strokeLine(c.ink, 6, 640, 250, 640, 272, 657, 282)
	for index := range 6 {
		c.fillRectangle(c.paper, float64(396+index*89), 355, 43, 215)
	}
	c.fillRectangle(c.paper, 360, 578, 560, 24)
	c.fillRectangle(c.paper, 325, 602, 630, 28)
	c.fillRectangle(c.near, 0, 630, Width, 90)
	c.drawTree(c.middle, 200, 635, 250)
	c.drawTree(c.middle, 1080, 635, 250)
}

func drawMarket(c canvas) {
	c.drawSky(1080, 160, 65)
	c.drawDistantBuildings(630)
	c.fillRectangle(c.near, 0, 620, Width, 100)
	c.fillRectangle(c.ink, 380, 240, 520, 280)
	for index := range 7 {
		color := []string{c.accent, c.paper}[index%2]
		x := float64(346 + index*84)
		c.fillRectangle(color, x, 140, 84, 115)
		c.fillCircle(color, x+42, 255, 42)
	}
	for index, color := range []string{c.accent, c.gold, "#7DBE6A"} {
		x := float64(478 + index*162)
		for _, offset := range [][2]float64{{-44, 0}, {0, 0}, {44, 0}, {-22, -36}, {22, -36}, {0, -72}} {
			c.fillCircle(color, x+offset[0], 468+offset[1], 22)
		}
	}
	c.fillRectangle(c.middle, 370, 500, 540, 140)
	c.fillRounded(c.paper, 346, 484, 588, 28, 10)
	c.fillRounded(c.paper, 570, 545, 140, 60, 10)
	c.strokeLine(c.accent, 10, 600, 575, 680, 575)
}

func drawBicycle(c canvas) {
	c.drawSky(640, 330, 170)
	c.drawHill(c.far, 520, 440, 580, 480)
	c.drawTree(c.middle, 130, 620, 320)
	c.drawTree(c.middle, 1150, 620, 280)
	c.fillRectangle(c.near, 0, 610, Width, 110)
	for _, x := range []float64{450, 830} {
		c.strokeCircle(c.ink, 18, x, 485, 118)
		c.strokeCircle(c.paper, 5, x, 485, 100)
	}
	c.strokeLine(c.accent, 17, 450, 485, 555, 320, 775, 320, 620, 485, 450, 485)
	c.strokeLine(c.accent, 17, 620, 485, 538, 275)
	c.strokeLine(c.accent, 17, 830, 485, 752, 250)
	c.strokeLine(c.ink, 15, 715, 240, 795, 246, 812, 275)
	c.strokeLine(c.ink, 22, 500, 268, 575, 272)
	c.fillCircle(c.ink, 620, 485, 28)
}

func drawTheatre(c canvas) {
	c.fillBackground(c.ink)
	c.fillRectangle(c.near, 0, 570, Width, 150)
	c.fillPolygon(c.sun+"33", 600, 0, 680, 0, 900, 610, 380, 610)
	c.fillEllipse(c.sun, 640, 612, 260, 42)
	c.drawMask(c.gold, 725, 390, 14, -35)
	c.drawMask(c.paper, 560, 330, -12, 55)
	for index := range 5 {
		color := []string{c.accent, c.middle}[index%2]
		height := float64(380 + index*80)
		c.fillRounded(color, float64(272-index*70), -40, 76, height, 38)
		c.fillRounded(color, float64(932+index*70), -40, 76, height, 38)
	}
	for index := range 8 {
		c.fillEllipse(c.accent, float64(80+index*160), 0, 100, 76)
	}
}

// drawMask draws a theatre mask that smiles when mouthCurve is positive.
func (c canvas) drawMask(color string, x, y, degrees, mouthCurve float64) {
	c.drawRotated(degrees, x, y, func() {
		c.MoveTo(x-105, y-120)
		c.QuadraticTo(x, y-85, x+105, y-120)
		c.CubicTo(x+150, y+220, x-150, y+220, x-105, y-120)
		c.fillPath(color)
		c.fillEllipse(c.ink, x-45, y-32, 24, 15)
		c.fillEllipse(c.ink, x+45, y-32, 24, 15)
		mouthY := y + 60 - mouthCurve/3
		c.strokeCurve(c.ink, 13, x-42, mouthY, x, mouthY+mouthCurve, x+42, mouthY)
	})
}
