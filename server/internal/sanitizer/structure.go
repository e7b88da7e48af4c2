package sanitizer

import (
	"slices"
	"strconv"
	"strings"
	"unicode/utf8"

	"golang.org/x/net/html"
	"golang.org/x/net/html/atom"

	"hortai/server/internal/htmlnode"
)

const (
	// maxHeadingLength separates subheadings from paragraphs that an editor styled as one.
	maxHeadingLength = 200
	// A table with a longer cell or more columns arranges a page; it holds no data.
	maxCellLength  = 600
	maxColumnCount = 32
)

func buildHeading(element atom.Atom, content []block) []block {
	for index, current := range content {
		if current.element == atom.P && !current.isEmbed && isHeadingText(current.getText()) {
			content[index].element = element
		}
	}
	return content
}

func isHeadingText(text string) bool {
	length := utf8.RuneCountInString(text)
	return length <= maxHeadingLength/2 || (length <= maxHeadingLength && !strings.HasSuffix(text, "."))
}

// buildQuote wraps the text of content in a quote. Figures and tables interrupt the quote, since
// they are drawn at full width, and nested quotes are flattened.
func buildQuote(content []block) []block {
	var blocks []block
	for _, current := range content {
		quoted := []block{current}
		switch current.element {
		case atom.Figure, atom.Table:
			blocks = append(blocks, current)
			continue
		case atom.Blockquote:
			quoted = current.children
		case atom.H2, atom.H3:
			quoted[0].element = atom.P
		}
		if len(blocks) == 0 || blocks[len(blocks)-1].element != atom.Blockquote {
			blocks = append(blocks, block{element: atom.Blockquote})
		}
		quote := &blocks[len(blocks)-1]
		quote.children = append(quote.children, quoted...)
	}
	return blocks
}

// convertList emits the list and then the figures and tables that its items held.
func (c *converter) convertList(node *html.Node) {
	list := block{element: node.DataAtom}
	var fullWidthBlocks []block
	for child := range node.ChildNodes() {
		nested := converter{baseURL: c.baseURL, style: c.style}
		nested.convertNode(child)
		nested.endParagraph()

		item := block{element: atom.Li}
		for _, current := range nested.blocks {
			switch {
			case current.element == atom.Figure || current.element == atom.Table:
				fullWidthBlocks = append(fullWidthBlocks, current)
			case current.isList():
				item.children = append(item.children, current)
			default:
				item.lines = append(item.lines, collectLines(current)...)
			}
		}
		list.children = appendListItem(list.children, item)
	}
	if len(list.children) > 0 {
		c.addBlocks(list)
	}
	c.addBlocks(fullWidthBlocks...)
}

// appendListItem attaches the nested lists of an item without text to the previous item.
func appendListItem(items []block, item block) []block {
	if len(item.lines) > 0 {
		return append(items, item)
	}
	for _, nestedList := range item.children {
		if len(items) == 0 {
			items = nestedList.children
			continue
		}
		previous := &items[len(items)-1]
		previous.children = append(previous.children, nestedList)
	}
	return items
}

func (c *converter) convertTable(node *html.Node) {
	if htmlnode.FindDescendant(node, atom.Table) != nil {
		c.convertContainer(node)
		return
	}
	rows, isData := c.convertRows(node)
	if !isData {
		c.convertContainer(node)
		return
	}
	if caption := htmlnode.FindDescendant(node, atom.Caption); caption != nil {
		c.convertContainer(caption)
	}
	c.addBlocks(block{element: atom.Table, children: rows})
}

// convertRows returns rows of equal length, or false for a table that is used for layout.
func (c *converter) convertRows(table *html.Node) (rows []block, isData bool) {
	columnCount := 0
	rowSpans := make([]int, maxColumnCount)
	for node := range table.Descendants() {
		if node.DataAtom != atom.Tr || IsHidden(node) {
			continue
		}
		cells, isDataRow := c.convertCells(node, rowSpans)
		if !isDataRow {
			return nil, false
		}
		if len(collectLines(cells...)) > 0 {
			rows = append(rows, block{element: atom.Tr, children: cells})
			columnCount = max(columnCount, len(cells))
		}
	}
	for index, row := range rows {
		rows[index].children = slices.Concat(row.children, slices.Repeat([]block{{element: atom.Td}}, columnCount-len(row.children)))
	}
	return rows, len(rows) > 1 && columnCount > 1
}

// convertCells replaces spanned positions with empty cells, so that columns stay aligned.
// rowSpans holds, per column, how many more rows a cell from above covers.
func (c *converter) convertCells(row *html.Node, rowSpans []int) (cells []block, isData bool) {
	for node := range row.ChildNodes() {
		if node.DataAtom != atom.Td && node.DataAtom != atom.Th {
			continue
		}
		for len(cells) < maxColumnCount && rowSpans[len(cells)] > 0 {
			cells = append(cells, block{element: atom.Td})
		}
		cell := block{element: node.DataAtom, lines: collectLines(c.convertSubtree(node)...)}
		columnSpan := getSpan(node, "colspan")
		if columnSpan > maxColumnCount-len(cells) || utf8.RuneCountInString(cell.getText()) > maxCellLength {
			return nil, false
		}
		for range columnSpan {
			rowSpans[len(cells)] = getSpan(node, "rowspan")
			cells = append(cells, cell)
			cell.lines = nil
		}
	}
	for index, remainingCount := range rowSpans {
		rowSpans[index] = max(remainingCount-1, 0)
	}
	return cells, true
}

func getSpan(cell *html.Node, attributeName string) int {
	count, _ := strconv.Atoi(htmlnode.GetAttribute(cell, attributeName))
	return max(count, 1)
}
