package sanitizer

import (
	"strings"

	"golang.org/x/net/html/atom"
)

var (
	textEscaper      = strings.NewReplacer("&", "&amp;", "<", "&lt;", ">", "&gt;")
	attributeEscaper = strings.NewReplacer("&", "&amp;", "<", "&lt;", ">", "&gt;", `"`, "&quot;")
)

func writeBlock(output *strings.Builder, current block) {
	writeStartTag(output, current.element)
	if current.element == atom.Figure {
		writeFigureContent(output, current)
	} else {
		writeLines(output, current.lines)
	}
	for _, child := range current.children {
		writeBlock(output, child)
	}
	writeEndTag(output, current.element)
}

func writeFigureContent(output *strings.Builder, figure block) {
	output.WriteString(`<img src="` + attributeEscaper.Replace(figure.imageURL) + `"`)
	if figure.imageAlt != "" {
		output.WriteString(` alt="` + attributeEscaper.Replace(figure.imageAlt) + `"`)
	}
	output.WriteString(">")
	if len(figure.lines) > 0 {
		writeBlock(output, block{element: atom.Figcaption, lines: figure.lines})
	}
}

func writeLines(output *strings.Builder, lines []line) {
	for index, spans := range lines {
		if index > 0 {
			writeStartTag(output, atom.Br)
		}
		writeLine(output, spans)
	}
}

// writeLine keeps adjacent spans with one URL in one element, so that they are one tap target.
func writeLine(output *strings.Builder, spans line) {
	for index, current := range spans {
		isLink := current.linkURL != ""
		if isLink && (index == 0 || spans[index-1].linkURL != current.linkURL) {
			output.WriteString(`<a href="` + attributeEscaper.Replace(current.linkURL) + `">`)
		}
		writeSpan(output, current)
		if isLink && (index == len(spans)-1 || spans[index+1].linkURL != current.linkURL) {
			writeEndTag(output, atom.A)
		}
	}
}

func writeSpan(output *strings.Builder, current span) {
	if current.text == " " {
		output.WriteString(current.text)
		return
	}
	if current.isStrong {
		writeStartTag(output, atom.Strong)
	}
	if current.isEmphasized {
		writeStartTag(output, atom.Em)
	}
	output.WriteString(textEscaper.Replace(current.text))
	if current.isEmphasized {
		writeEndTag(output, atom.Em)
	}
	if current.isStrong {
		writeEndTag(output, atom.Strong)
	}
}

func writeStartTag(output *strings.Builder, element atom.Atom) {
	output.WriteString("<" + element.String() + ">")
}

func writeEndTag(output *strings.Builder, element atom.Atom) {
	output.WriteString("</" + element.String() + ">")
}

func writeText(output *strings.Builder, blocks []block) {
	for _, current := range blocks {
		if current.element == atom.Figure || current.isEmbed {
			continue
		}
		for _, spans := range current.lines {
			for _, currentSpan := range spans {
				output.WriteString(currentSpan.text)
			}
			output.WriteByte('\n')
		}
		writeText(output, current.children)
	}
}
