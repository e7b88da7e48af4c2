package illustration

const white = "#FFFFFF"

// palette holds hex colors by role. far, middle, near and ink get darker in that order.
type palette struct {
	sky, glow, sun         string
	far, middle, near, ink string
	paper, accent, gold    string
}

var palettes = map[string]palette{
	"sunset": {
		sky: "#F6C772", glow: "#F9D795", sun: "#FFF1C9",
		far: "#E8A653", middle: "#D07F38", near: "#8C4A2B", ink: "#3B2420",
		paper: "#FFF8E8", accent: "#C8452C", gold: "#FFD966",
	},
	"night": {
		sky: "#1C3663", glow: "#27467A", sun: "#FCE8B2",
		far: "#3A5C96", middle: "#172C52", near: "#101F3C", ink: "#091328",
		paper: "#E6EDFA", accent: "#F2735B", gold: "#FFD35C",
	},
	"day": {
		sky: "#B7DCF8", glow: "#D3EAFB", sun: "#FFFFFF",
		far: "#8DBFE6", middle: "#4F92CC", near: "#2A629F", ink: "#16304F",
		paper: "#FFFFFF", accent: "#F0644A", gold: "#F9CF58",
	},
	"dawn": {
		sky: "#F8C9C0", glow: "#FBDBD0", sun: "#FFF3E2",
		far: "#E59FAB", middle: "#B56E96", near: "#6F4478", ink: "#35223F",
		paper: "#FFF7F2", accent: "#E2485C", gold: "#FFCB6B",
	},
	"mint": {
		sky: "#C4E8D6", glow: "#DAF1E4", sun: "#FFFBE3",
		far: "#8CCBAE", middle: "#45A184", near: "#1F6E5E", ink: "#123832",
		paper: "#FBFFF8", accent: "#EE6C45", gold: "#F8CD5B",
	},
	"dusk": {
		sky: "#5B49A6", glow: "#7059B8", sun: "#FFD9B0",
		far: "#9572C6", middle: "#463787", near: "#2F2563", ink: "#1A143B",
		paper: "#F5EFFF", accent: "#FF7E8A", gold: "#FFCF70",
	},
}
