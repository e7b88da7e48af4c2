package illustration

func drawBallot(c canvas) {
	c.drawTabletop()
	c.fillPolygon(c.far, 480, 320, 800, 320, 870, 390, 410, 390)
	c.strokeLine(c.ink, 16, 530, 358, 750, 358)
	c.fillPolygon(c.paper, 575, 95, 770, 125, 735, 358, 540, 358)
	c.strokeLine(c.accent, 22, 608, 215, 642, 262, 712, 180)
	c.fillRectangle(c.middle, 430, 390, 420, 235)
	c.fillRounded(c.ink, 400, 382, 480, 36, 10)
	c.fillRounded(c.paper, 550, 470, 180, 100, 14)
	c.strokeLine(c.far, 12, 582, 504, 698, 504)
	c.strokeLine(c.far, 12, 582, 536, 660, 536)
}

func drawChart(c canvas) {
	c.drawTabletop()
	for index, height := range []float64{110, 190, 250, 350} {
		c.fillRounded(c.paper, float64(360+index*118), 600-height, 94, height, 12)
	}
	c.strokeLine(c.accent, 20, 370, 390, 510, 260, 610, 300, 790, 145)
	c.fillPolygon(c.accent, 835, 105, 812, 195, 745, 118)
	for index := range 6 {
		c.fillRounded([]string{"#E0A024", "#F7C548"}[index%2], float64(825+index%2*8), float64(594-index*27), 130, 27, 11)
	}
}

func drawGlobe(c canvas) {
	c.drawBackdrop()
	c.fillCircle("#3C8DD9", 640, 360, 235)
	c.DrawCircle(640, 360, 235)
	c.Clip()
	for _, land := range [][4]float64{
		{400, 210, 220, 70}, {440, 260, 110, 110}, {490, 340, 120, 66}, {530, 380, 66, 150},
		{680, 170, 200, 80}, {740, 220, 160, 110}, {670, 300, 130, 70}, {715, 340, 70, 120}, {770, 490, 110, 56},
	} {
		c.fillRounded("#9BDB9A", land[0], land[1], land[2], land[3], 28)
	}
	c.ResetClip()
	c.SetDash(2, 22)
	c.strokeCurve(white, 10, 500, 300, 620, 130, 780, 270)
	c.SetDash()
	c.drawMapPin(500, 310)
	c.drawMapPin(780, 280)
	c.drawCloud(410, 500, 0.9)
	c.drawCloud(900, 400, 0.7)
}

func (c canvas) drawMapPin(x, y float64) {
	c.fillPolygon(c.accent, x, y, x-30, y-50, x+30, y-50)
	c.fillCircle(c.accent, x, y-68, 35)
	c.fillCircle(white, x, y-68, 13)
}

func drawChip(c canvas) {
	c.fillBackground(c.near)
	for side := range 4 {
		c.drawRotated(float64(side*90), 640, 360, func() {
			for index := range 5 {
				offset := float64(index-2) * 52
				endX, endY := float64(950+index*97%260), 360+offset*1.9
				c.strokeLine(c.far, 7, 780, 360+offset, 850, 360+offset, 900, endY, endX, endY)
				c.fillCircle(c.gold, endX, endY, 12)
				c.fillRounded(c.gold, 780, 349+offset, 48, 22, 6)
			}
		})
	}
	c.fillRounded(c.ink, 485, 205, 310, 310, 36)
	c.fillRounded(c.accent, 545, 265, 190, 190, 22)
	c.drawSparkle(c.paper, 640, 360, 68)
}

func drawPhone(c canvas) {
	c.drawBackdrop()
	c.fillRounded(c.ink, 490, 80, 300, 570, 48)
	c.fillRounded(c.paper, 506, 96, 268, 538, 34)
	c.fillRounded(c.ink, 600, 110, 80, 20, 10)
	c.fillRounded(c.far, 528, 155, 224, 270, 20)
	c.strokeLine(c.paper, 12, 528, 360, 640, 330, 752, 380)
	c.strokeLine(c.paper, 12, 580, 155, 600, 425)
	c.drawMapPin(665, 305)
	c.strokeLine(c.near, 16, 540, 465, 720, 465)
	c.strokeLine(c.far, 16, 540, 502, 660, 502)
	c.fillRounded(c.accent, 528, 548, 224, 56, 28)
	c.fillRounded(c.gold, 335, 230, 125, 125, 32)
	c.strokeLine(c.ink, 14, 370, 294, 391, 316, 427, 272)
	c.fillRounded(c.near, 820, 380, 125, 125, 32)
	c.drawStar(c.paper, 882, 445, 40)
}

func drawHeart(c canvas) {
	c.drawBackdrop()
	c.MoveTo(640, 600)
	c.CubicTo(230, 340, 460, 30, 640, 225)
	c.CubicTo(820, 30, 1050, 340, 640, 600)
	c.fillPath(c.accent)
	c.strokeLine(c.paper, 18, 0, 370, 530, 370, 570, 290, 630, 460, 685, 320, 715, 370, Width, 370)
	c.strokeLine(c.paper, 26, 900, 500, 900, 580)
	c.strokeLine(c.paper, 26, 860, 540, 940, 540)
}

func drawShield(c canvas) {
	c.drawSky(640, 340, 200)
	c.drawHill(c.far, 520, 460, 580, 480)
	c.drawHill(c.near, 640, 560, 640, 600)
	c.addShieldPath(1)
	c.fillPath(c.ink)
	c.addShieldPath(0.86)
	c.Clip()
	c.fillRectangle("#2F6FD0", 400, 80, 480, 270)
	c.fillRectangle("#FFD23F", 400, 350, 480, 300)
	c.fillRectangle("#0000001A", 640, 80, 240, 570)
	c.ResetClip()
	for _, x := range []float64{110, 220, 1060, 1170} {
		c.drawPine(c.near, x, 650, 210)
	}
}

func (c canvas) addShieldPath(scale float64) {
	c.Push()
	c.ScaleAbout(scale, scale, 640, 350)
	c.MoveTo(640, 100)
	c.QuadraticTo(730, 165, 840, 170)
	c.CubicTo(850, 400, 800, 530, 640, 620)
	c.CubicTo(480, 530, 430, 400, 440, 170)
	c.QuadraticTo(550, 165, 640, 100)
	c.Pop()
}

func drawBooks(c canvas) {
	c.drawTabletop()
	for index, color := range []string{c.ink, c.accent, c.gold, c.middle} {
		x, height := float64(350+index*88), float64(340+index*67%120)
		c.fillRounded(color, x, 600-height, 80, height, 9)
		c.fillRectangle(c.paper, x, 640-height, 80, 12)
		c.fillRounded(c.paper, x+26, 690-height, 28, 120, 8)
	}
	for index, color := range []string{c.accent, c.ink} {
		x, y := float64(715+index*14), float64(542-index*60)
		c.fillRounded(color, x, y, 230, 58, 9)
		c.fillRectangle(c.paper, x+24, y+12, 206, 34)
	}
	for _, degrees := range []float64{-38, 0, 38} {
		c.drawLeaf("#3E9B6B", 840, 405, 150, degrees)
	}
	c.fillPolygon(c.paper, 790, 395, 890, 395, 876, 482, 804, 482)
}

func drawRecord(c canvas) {
	c.drawBackdrop()
	c.fillCircle(c.ink, 740, 360, 215)
	for _, radius := range []float64{115, 148, 181} {
		c.strokeCircle(c.middle, 3, 740, 360, radius)
	}
	c.fillCircle(c.gold, 740, 360, 74)
	c.fillCircle(c.ink, 740, 360, 11)
	c.fillRounded(c.accent, 320, 135, 370, 450, 18)
	c.strokeLine(c.paper, 16, 470, 440, 470, 270, 595, 240, 595, 410)
	c.fillEllipse(c.paper, 438, 445, 40, 32)
	c.fillEllipse(c.paper, 563, 415, 40, 32)
}

func drawCoffee(c canvas) {
	c.drawTabletop()
	c.strokeCircle(c.accent, 28, 810, 420, 66)
	c.MoveTo(460, 320)
	c.CubicTo(440, 680, 820, 680, 800, 320)
	c.fillPath(c.accent)
	c.fillEllipse(c.paper, 630, 320, 170, 36)
	c.fillEllipse("#5A3421", 630, 323, 146, 24)
	c.fillRounded(c.paper, 410, 580, 440, 30, 15)
	c.drawLeaf(c.paper, 630, 520, 110, -25)
	c.drawLeaf(c.gold, 630, 520, 90, 35)
	for _, x := range []float64{560, 630, 700} {
		c.MoveTo(x, 245)
		c.CubicTo(x-55, 190, x+55, 160, x, 105)
		c.strokePath(c.paper, 14)
	}
}

func drawDialogue(c canvas) {
	c.drawBackdrop()
	c.fillRounded(c.accent, 570, 330, 380, 230, 56)
	c.fillPolygon(c.accent, 800, 550, 900, 630, 885, 540)
	for _, x := range []float64{690, 765, 840} {
		c.fillCircle(c.paper, x, 460, 21)
	}
	c.fillRounded(c.paper, 330, 120, 430, 270, 56)
	c.fillPolygon(c.paper, 400, 375, 385, 470, 500, 380)
	c.strokeLine(c.near, 22, 400, 195, 690, 195)
	c.strokeLine(c.far, 22, 400, 255, 690, 255)
	c.strokeLine(c.far, 22, 400, 315, 570, 315)
}
