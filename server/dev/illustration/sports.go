package illustration

import "math"

func drawFootball(c canvas) {
	c.drawSky(1060, 150, 60)
	c.drawHill(c.far, 300, 380, 380, 300)
	for index := range 5 {
		c.fillRectangle([]string{"#2E9457", "#38A564"}[index%2], 0, float64(420+index*60), Width, 60)
	}
	for index := 1; index < 14; index++ {
		x := float64(330 + index*44)
		c.strokeLine(white+"80", 3, x, 170, x, 450)
	}
	for index := 1; index < 7; index++ {
		y := float64(170 + index*42)
		c.strokeLine(white+"80", 3, 330, y, 950, y)
	}
	c.strokeLine(white, 16, 330, 455, 330, 170, 950, 170, 950, 455)
	c.strokeLine(white, 7, 0, 460, Width, 460)
	c.strokeLine(white, 7, 230, 460, 110, 590, 1170, 590, 1050, 460)

	const ballX, ballY, radius = 640, 510, 125
	c.fillEllipse("#1E6E3F", ballX, ballY+radius, 125, 22)
	c.fillCircle(white, ballX, ballY, radius)
	c.DrawRegularPolygon(5, ballX, ballY, 46, 0)
	c.fillPath(c.ink)
	c.DrawCircle(ballX, ballY, radius)
	c.Clip()
	for index := range 5 {
		c.drawRotated(float64(index*72), ballX, ballY, func() {
			c.strokeLine(c.ink, 5, ballX, ballY, ballX, ballY-radius)
			c.DrawRegularPolygon(5, ballX, ballY-radius, 44, math.Pi)
			c.fillPath(c.ink)
		})
	}
	c.ResetClip()
}

func drawBasketball(c canvas) {
	c.drawBackdrop()
	c.fillRectangle(c.near, 565, 380, 30, 340)
	c.fillRounded(c.paper, 370, 110, 420, 290, 26)
	c.DrawRoundedRectangle(500, 225, 160, 120, 8)
	c.strokePath(c.accent, 12)
	for index := range 4 {
		top, bottom := float64(495+index*42), float64(530+index*25)
		c.strokeLine(c.ink, 5, top, 365, bottom+25, 510)
		c.strokeLine(c.ink, 5, top+42, 365, bottom, 510)
	}
	c.strokeLine(c.accent, 18, 485, 360, 675, 360)
	c.fillCircle("#F08A32", 830, 440, 115)
	c.drawRotated(25, 830, 440, func() {
		c.strokeLine(c.ink, 6, 717, 440, 943, 440)
		c.strokeLine(c.ink, 6, 830, 327, 830, 553)
		c.strokeCurve(c.ink, 6, 750, 360, 820, 440, 750, 520)
		c.strokeCurve(c.ink, 6, 910, 360, 840, 440, 910, 520)
	})
}

func drawTrophy(c canvas) {
	c.drawTabletop()
	const gold, darkGold = "#F5B72E", "#D9931A"
	c.strokeCircle(darkGold, 22, 495, 250, 66)
	c.strokeCircle(darkGold, 22, 785, 250, 66)
	c.fillPolygon(darkGold, 622, 400, 658, 400, 680, 525, 600, 525)
	c.MoveTo(490, 140)
	c.CubicTo(470, 520, 810, 520, 790, 140)
	c.fillPath(gold)
	c.fillRounded(darkGold, 472, 122, 336, 30, 15)
	c.drawStar(c.paper, 640, 270, 68)
	c.fillRounded(c.ink, 520, 515, 240, 95, 12)
	c.fillRounded(gold, 585, 546, 110, 32, 6)
	for index, x := range []float64{300, 370, 420, 870, 930, 990} {
		y := float64(110 + index*157%380)
		c.drawRotated(float64(index*50), x, y, func() {
			c.fillRounded([]string{c.accent, c.paper}[index%2], x, y, 38, 16, 4)
		})
	}
}
