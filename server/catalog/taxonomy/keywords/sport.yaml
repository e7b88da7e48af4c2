rubric: sport
strong: [футбол*, football*, матч~]
