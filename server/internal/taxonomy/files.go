package taxonomy

import (
	"bytes"
	"errors"
	"fmt"
	"io"
	"io/fs"

	"go.yaml.in/yaml/v3"
)

// decodeFile reads one YAML file into target. An unknown field is an error, since it is usually a typo.
func decodeFile(files fs.FS, path string, target any) error {
	content, err := fs.ReadFile(files, path)
	if err != nil {
		return err
	}
	decoder := yaml.NewDecoder(bytes.NewReader(content))
	decoder.KnownFields(true)
	if err := decoder.Decode(target); err != nil && !errors.Is(err, io.EOF) {
		return fmt.Errorf("%s: %w", path, err)
	}
	if err := decoder.Decode(&yaml.Node{}); !errors.Is(err, io.EOF) {
		return fmt.Errorf("%s: file has more than one YAML document", path)
	}
	return nil
}

// listDataFiles returns the paths of the YAML files in directory, sorted by name.
func listDataFiles(files fs.FS, directory string) ([]string, error) {
	paths, err := fs.Glob(files, directory+"/*.yaml")
	if err != nil {
		return nil, err
	}
	if len(paths) == 0 {
		return nil, fmt.Errorf("%s: directory has no .yaml file", directory)
	}
	return paths, nil
}
