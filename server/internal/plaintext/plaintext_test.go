package plaintext_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"hortai/server/internal/plaintext"
)

func TestClean(t *testing.T) {
	tests := []struct{ name, value, expected string }{
		{"unterminated entity", "a&copy=1", "a&copy=1"},
		{"invisible characters", "\ufeffпе\u00adре\u200bхід\x00", "перехід"},
		{"decomposed letter", "Киі\u0308в", "Київ"},
		{"tag as the subject", "Що робить тег <b>", "Що робить тег <b>"},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			assert.Equal(t, test.expected, plaintext.Clean(test.value))
		})
	}
}

func TestTruncateToThirtyCharacters(t *testing.T) {
	tests := []struct{ name, text, expected string }{
		{"short text", "Міст закрили.", "Міст закрили."},
		{"after a sentence", "Міст закрили до ранку. Рух обмежено.", "Міст закрили до ранку."},
		{"after a word", "Міст закрили до самого ранку, кажуть у раді.", "Міст закрили до самого…"},
		{"not after an initial", "Про це розповів мер В. Вербицький.", "Про це розповів мер В.…"},
		{"one long word", "абвгґдеєжзиіїйклмнопрстуфхцчшщьюя", "абвгґдеєжзиіїйклмнопрстуфхцчш…"},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			assert.Equal(t, test.expected, plaintext.Truncate(test.text, 30))
		})
	}
}
