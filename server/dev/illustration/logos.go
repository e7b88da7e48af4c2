package illustration

import (
	"bytes"
	"fmt"
	"math"
)

const logoSize = 256

var logos = map[string]func(canvas){
	"gate":    drawGateLogo,
	"horizon": drawHorizonLogo,
	"pixels":  drawPixelsLogo,
	"stadium": drawStadiumLogo,
	"star":    drawStarLogo,
	"wave":    drawWaveLogo,
	"willow":  drawWillowLogo,
}

// RenderLogoPNG draws the square logo with the given name, such as "willow".
func RenderLogoPNG(name string) ([]byte, error) {
	drawLogo, isKnown := logos[name]
	if !isKnown {
		return nil, fmt.Errorf("unknown logo %q", name)
	}
	c := newCanvas(logoSize, logoSize, palette{})
	drawLogo(c)

	var encoded bytes.Buffer
	if err := c.EncodePNG(&encoded); err != nil {
		return nil, fmt.Errorf("encode logo %q: %w", name, err)
	}
	return encoded.Bytes(), nil
}

func drawWillowLogo(c canvas) {
	c.fillBackground("#C2410C")
	c.drawLeaf("#FED7AA", 120, 206, 130, -38)
	c.drawLeaf("#FED7AA", 136, 206, 130, 38)
	c.drawLeaf(white, 128, 200, 162, 0)
}

func drawWaveLogo(c canvas) {
	c.fillBackground("#0F766E")
	for index, color := range []string{white, "#7FE3D4"} {
		y := float64(118 + index*58)
		c.MoveTo(52, y)
		c.CubicTo(105, y-85, 150, y+50, 204, y-38)
		c.strokePath(color, 26)
	}
}

func drawHorizonLogo(c canvas) {
	c.fillBackground("#1D4ED8")
	c.DrawArc(128, 136, 72, math.Pi, 2*math.Pi)
	c.fillPath("#FFD23F")
	c.strokeLine(white, 18, 50, 160, 206, 160)
	c.strokeLine(white, 18, 90, 194, 166, 194)
}

func drawStadiumLogo(c canvas) {
	c.fillBackground("#15803D")
	c.DrawRoundedRectangle(42, 72, 172, 112, 56)
	c.strokePath(white, 20)
	c.strokeLine(white, 12, 128, 76, 128, 180)
	c.fillCircle("#D9F99D", 128, 128, 25)
}

func drawPixelsLogo(c canvas) {
	c.fillBackground("#7E22CE")
	c.fillRounded(white, 56, 56, 64, 64, 14)
	c.fillRounded(white, 56, 136, 64, 64, 14)
	c.fillRounded(white, 136, 136, 64, 64, 14)
	c.fillCircle("#F5B8FF", 168, 88, 33)
}

func drawStarLogo(c canvas) {
	c.fillBackground("#1E293B")
	c.drawSparkle(white, 120, 136, 92)
	c.drawSparkle("#FBBF24", 190, 68, 36)
}

func drawGateLogo(c canvas) {
	c.fillBackground("#0369A1")
	c.fillRounded(white, 62, 48, 132, 200, 66)
	c.fillRounded("#0369A1", 96, 88, 64, 160, 32)
	c.fillRectangle("#0369A1", 0, 200, logoSize, 56)
}
