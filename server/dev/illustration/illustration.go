// Package illustration draws the pictures and logos of the fictional outlets.
//
// Scenes are 1280x720 and keep their subject between x=280 and x=1000, because the app crops
// thumbnails to the central square.
package illustration

import (
	"bytes"
	"fmt"
	"image/jpeg"
	"maps"
	"slices"
	"strings"
)

// Width and Height are the size of a scene in pixels.
const (
	Width  = 1280
	Height = 720
)

const jpegQuality = 92

var scenes = map[string]func(canvas){
	"ballot":     drawBallot,
	"basketball": drawBasketball,
	"bicycle":    drawBicycle,
	"books":      drawBooks,
	"bridge":     drawBridge,
	"chart":      drawChart,
	"chip":       drawChip,
	"coffee":     drawCoffee,
	"dialogue":   drawDialogue,
	"drone":      drawDrone,
	"field":      drawField,
	"football":   drawFootball,
	"globe":      drawGlobe,
	"heart":      drawHeart,
	"market":     drawMarket,
	"mountains":  drawMountains,
	"phone":      drawPhone,
	"port":       drawPort,
	"pylon":      drawPylon,
	"record":     drawRecord,
	"rocket":     drawRocket,
	"shield":     drawShield,
	"skyline":    drawSkyline,
	"theatre":    drawTheatre,
	"townhall":   drawTownHall,
	"tram":       drawTram,
	"trophy":     drawTrophy,
	"village":    drawVillage,
	"windfarm":   drawWindFarm,
}

// ListNames returns every illustration name, sorted. A name is "<scene>-<palette>".
func ListNames() []string {
	var names []string
	for _, sceneName := range slices.Sorted(maps.Keys(scenes)) {
		for _, paletteName := range slices.Sorted(maps.Keys(palettes)) {
			names = append(names, sceneName+"-"+paletteName)
		}
	}
	return names
}

// RenderJPEG draws the illustration with the given name, such as "pylon-sunset".
func RenderJPEG(name string) ([]byte, error) {
	sceneName, paletteName, _ := strings.Cut(name, "-")
	drawScene, hasScene := scenes[sceneName]
	colors, hasPalette := palettes[paletteName]
	if !hasScene || !hasPalette {
		return nil, fmt.Errorf("unknown illustration %q", name)
	}
	c := newCanvas(Width, Height, colors)
	drawScene(c)

	var encoded bytes.Buffer
	if err := jpeg.Encode(&encoded, c.Image(), &jpeg.Options{Quality: jpegQuality}); err != nil {
		return nil, fmt.Errorf("encode illustration %q: %w", name, err)
	}
	return encoded.Bytes(), nil
}
